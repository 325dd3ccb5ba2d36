import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { StartOverButton } from '@/components/workout/StartOverButton';
import { hasQuickVersion } from '@/engines/builder/quickWorkout';
import type { WorkoutOverview } from '@/engines/workout/workoutOverview';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { formatUpcomingDate } from '@/text/formatDate';
import { spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

import { QuickWorkoutSheet } from './QuickWorkoutSheet';

const START_TITLES = { started: 'Resume', due: 'Start', early: 'Train anyway' };

function formatUnavailability(
  { target, availability }: WorkoutOverview,
  today: CalendarDate,
): string {
  if (availability.kind !== 'later') return 'Join this challenge to do its workouts.';
  const day = formatUpcomingDate(availability.dueDate, today);
  return target.kind === 'plan'
    ? `You're done for today. This one is ready ${day}.`
    : `This day unlocks ${day}.`;
}

export function OverviewActions({ overview }: { overview: WorkoutOverview }): ReactElement {
  const today = useToday();
  const user = useUser();
  const startWorkout = useStartWorkout();
  const [isQuickSheetOpen, setIsQuickSheetOpen] = useState(false);
  const { kind, draft } = overview.availability;

  if (draft === undefined) {
    return (
      <Text variant="labelSmall" color="textMuted" align="center" style={styles.note}>
        {formatUnavailability(overview, today)}
      </Text>
    );
  }
  return (
    <>
      <Button title={START_TITLES[kind]} icon="play" onPress={() => startWorkout(draft)} />
      {kind === 'started' && <StartOverButton workout={draft} />}
      {kind !== 'started' &&
        draft.source.kind !== 'class' &&
        hasQuickVersion(draft.exercises, user) && (
          <Button
            title="Short on time?"
            icon="timer-outline"
            variant="link"
            onPress={() => setIsQuickSheetOpen(true)}
          />
        )}
      {isQuickSheetOpen && (
        <QuickWorkoutSheet draft={draft} onClose={() => setIsQuickSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.xs } });
