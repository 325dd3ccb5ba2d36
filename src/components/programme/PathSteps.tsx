import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PathStep } from '@/engines/programme/path';
import { createThemedStyles, radii, spacing, type ColorName } from '@/theme';

const MARK_SIZE = 24;

const STATUS_TEXTS: Record<PathStep['status'], { text: string; color: ColorName }> = {
  done: { text: 'Done', color: 'success' },
  skipped: { text: 'An easier step', color: 'textMuted' },
  current: { text: 'You are here', color: 'accent' },
  next: { text: 'Next', color: 'textMuted' },
  locked: { text: 'Later', color: 'textMuted' },
};

interface StepProps {
  step: PathStep;
  stepNumber: number;
  isTarget: boolean;
}

function findMarkIcon(status: PathStep['status'], isTarget: boolean): IconName | undefined {
  if (status === 'done') return 'checkmark';
  return isTarget ? 'star' : undefined;
}

function StepMark({ step: { status }, stepNumber, isTarget }: StepProps): ReactElement {
  const styles = useStyles();
  const isFilled = status === 'done' || status === 'current';
  const icon = findMarkIcon(status, isTarget);
  return (
    <View style={[styles.mark, isFilled && styles[status]]}>
      {icon ? (
        <Icon name={icon} size={14} color={isFilled ? 'onPrimary' : 'accent'} />
      ) : (
        <Text variant="micro" color={isFilled ? 'onPrimary' : 'textMuted'} allowFontScaling={false}>
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

/** Half of the line between two marks. It is hidden above the first step and below the last. */
function Connector({ isHidden, isDone }: { isHidden: boolean; isDone: boolean }): ReactElement {
  const styles = useStyles();
  const colorStyle = isDone ? styles.done : styles.upcoming;
  return <View style={[styles.line, !isHidden && colorStyle]} />;
}

function getCaption({ step, isTarget }: StepProps): string {
  if (!isTarget) return STATUS_TEXTS[step.status].text;
  return step.status === 'current' ? 'Your target move, reached' : 'Your target move';
}

interface PathStepsProps {
  steps: PathStep[];
  targetExerciseId?: string;
  onPress: (exerciseId: string) => void;
}

/** The steps of a progression, easiest first, joined by a line. It stands inside a `Card`. */
export function PathSteps({ steps, targetExerciseId, onPress }: PathStepsProps): ReactElement {
  const styles = useStyles();
  const currentIndex = steps.findIndex((step) => step.status === 'current');
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => {
        const { id, name } = step.exercise;
        const stepProps = { step, stepNumber: index + 1, isTarget: id === targetExerciseId };
        const caption = getCaption(stepProps);
        return (
          <Touchable
            key={id}
            label={`${name}, ${caption}`}
            onPress={() => onPress(id)}
            style={[styles.row, index === currentIndex && styles.currentRow]}
          >
            <View style={styles.rail}>
              <Connector isHidden={index === 0} isDone={index <= currentIndex} />
              <StepMark {...stepProps} />
              <Connector isHidden={index === steps.length - 1} isDone={index < currentIndex} />
            </View>
            <ExerciseThumbnail exerciseId={id} />
            <View style={styles.texts}>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color={STATUS_TEXTS[step.status].color}>
                {caption}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 58,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.cell,
  },
  currentRow: { backgroundColor: colors.selected },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  done: { borderColor: colors.success, backgroundColor: colors.success },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.track },
  texts: { flex: 1, paddingVertical: spacing.xxs },
}));
