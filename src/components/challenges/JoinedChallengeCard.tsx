import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useToday } from '@/hooks/useToday';
import { radii, spacing, useTheme } from '@/theme';
import type { ChallengeEnrollment } from '@/types/challenge';

import { openChallenge } from './challengeLinks';
import { formatNextStep } from './challengeText';
import { formatTickCount, TickBar, TickCount } from './TickCount';

interface JoinedChallengeCardProps {
  enrollment: ChallengeEnrollment;
  hasPicture?: boolean;
}

export function JoinedChallengeCard({
  enrollment,
  hasPicture = false,
}: JoinedChallengeCardProps): ReactElement {
  const { cardSurface } = useTheme();
  const { id, title, coverExerciseId } = catalog.getChallenge(enrollment.challengeId);
  const nextStep = formatNextStep(enrollment, useToday());
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={`${title}, ${formatTickCount(enrollment)}, ${nextStep}`}
      onPress={() => openChallenge(id)}
      style={[cardSurface, styles.card]}
    >
      {hasPicture && !hasLargeText && (
        <ExercisePicture exerciseId={coverExerciseId} style={styles.picture} />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant={hasPicture ? 'label' : 'labelSmall'}>{title}</Text>
          <View style={styles.line}>
            <Text variant="caption" color="textMuted" style={styles.fill}>
              {nextStep}
            </Text>
            {hasPicture && <Icon name="chevron-forward" size={16} color="textMuted" />}
          </View>
        </View>
        <View style={styles.line}>
          <View aria-hidden style={styles.fill}>
            <TickBar enrollment={enrollment} />
          </View>
          <TickCount
            enrollment={enrollment}
            variant={hasPicture ? 'title' : 'labelSmall'}
            totalVariant="caption"
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', padding: 6 },
  picture: {
    width: '39%',
    maxWidth: 150,
    marginRight: spacing.xxs,
    borderRadius: radii.option,
  },
  body: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  texts: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
