import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupWeeksByPhase } from '@/components/programme/groupWeeksByPhase';
import { PHASE_DESCRIPTIONS } from '@/components/programme/programmeText';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import type { ProgrammeWeek } from '@/engines/programme/position';
import { PHASE_LABELS } from '@/text/workoutNames';
import { spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

/** Returns "Weeks 1–3". */
function formatWeekRange(weeks: ProgrammeWeek[]): string {
  return `Weeks ${weeks[0]?.weekNumber}–${weeks.at(-1)?.weekNumber}`;
}

interface ProgrammeOutlineProps {
  weeks: ProgrammeWeek[];
  target: Exercise | undefined;
}

/** The exercise that the programme leads to, and its three phases. */
export function ProgrammeOutline({ weeks, target }: ProgrammeOutlineProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <ListCard>
      {target && (
        <View accessible style={styles.target}>
          <ExerciseThumbnail exerciseId={target.id} width={isNarrow ? 72 : 108} />
          <View style={styles.texts}>
            <Text variant="overline">Your target move</Text>
            <Text variant="title">{target.name}</Text>
            <Text variant="caption" color="textMuted">
              One step at a time.
            </Text>
          </View>
        </View>
      )}
      {groupWeeksByPhase(weeks).map(({ phase, weeks: phaseWeeks }) => (
        <ListRow
          key={phase}
          title={PHASE_LABELS[phase]}
          description={PHASE_DESCRIPTIONS[phase]}
          value={formatWeekRange(phaseWeeks)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
