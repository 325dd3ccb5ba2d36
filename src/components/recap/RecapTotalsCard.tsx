import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Total } from '@/components/progress/Total';
import { Badge } from '@/components/ui/Badge';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import type { Recap } from '@/engines/programme/recap';
import { createThemedStyles, spacing } from '@/theme';

/** Says "reached" only of a target that this programme taught her. */
function formatFurthestStep({ isTargetKeptUp, isTargetReached }: Recap, name: string): string {
  if (isTargetKeptUp) return `Kept up: ${name}`;
  return isTargetReached ? `${name} reached` : `Furthest step: ${name}`;
}

export function RecapTotalsCard({ recap }: { recap: Recap }): ReactElement {
  const styles = useStyles();
  const { furthestStep, isTargetReached } = recap;
  return (
    <View style={styles.card}>
      {furthestStep && (
        <View style={styles.stage}>
          <Badge
            icon={isTargetReached ? 'star' : 'trending-up'}
            title={formatFurthestStep(recap, furthestStep.name)}
            style={styles.badge}
          />
          <ExercisePicture exerciseId={furthestStep.id} variant="panel" />
        </View>
      )}
      <View style={styles.totals}>
        <Total count={recap.completedCount} singular="workout" plural="workouts" />
        <View style={styles.divider} />
        <Total count={recap.minutes} singular="minute" plural="minutes" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardSurface }) => ({
  card: { ...cardSurface, overflow: 'hidden' },
  stage: { backgroundColor: colors.stage },
  badge: { alignSelf: 'flex-end', margin: spacing.sm, marginBottom: 0 },
  totals: { flexDirection: 'row', padding: spacing.sm },
  divider: { width: 1, backgroundColor: colors.border },
}));
