import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { formatCautions } from './exerciseText';

const STOP_ADVICE = 'Stop if you feel sharp pain.';

function Note({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} color="accent" />
      <View style={styles.text}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {text}
        </Text>
      </View>
    </View>
  );
}

function formatCautionAdvice({ cautions }: Exercise): string {
  if (cautions.length === 0) return `Gentle for most people. ${STOP_ADVICE}`;
  const joints = formatCautions(cautions.filter((caution) => caution !== 'bones')).toLowerCase();
  const jointAdvice = joints && `Take care of your ${joints}.`;
  const boneAdvice = cautions.includes('bones') && 'Leave it out if you have low bone density.';
  return [jointAdvice, boneAdvice, STOP_ADVICE].filter(Boolean).join(' ');
}

export function ExerciseInstructions({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View role="list" style={styles.steps}>
        {exercise.steps.map((step, stepIndex) => (
          <View key={step} accessible role="listitem" style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="caption" color="primary">
                {stepIndex + 1}
              </Text>
            </View>
            <Text style={styles.text}>{step}</Text>
          </View>
        ))}
      </View>
      <ListCard>
        <Note icon="leaf-outline" title="Breathing" text={exercise.breathing} />
        <Note icon="trending-down" title="Easier version" text={exercise.easierVersion} />
        <Note
          icon="shield-checkmark-outline"
          title="Cautions"
          text={formatCautionAdvice(exercise)}
        />
      </ListCard>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { gap: spacing.sm, paddingBottom: spacing.xxs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
