import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { READY_MADE_TEXTS } from '@/components/classes/classText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { WorkoutFacts } from '@/components/workout/WorkoutFacts';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { getStillnessSeconds } from '@/engines/classes/classWorkout';
import type { WorkoutOverview } from '@/engines/workout/workoutOverview';
import { useToday } from '@/hooks/useToday';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';
import { useWorkoutOverview } from '@/hooks/useWorkoutOverview';
import { formatAreas } from '@/text/format';
import { formatUpcomingDay } from '@/text/formatDate';
import { spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT, type ExerciseRole } from '@/types/catalog';
import type { WorkoutTarget } from '@/types/plan';

import { openWorkoutExercise } from './exerciseNavigation';
import { OverviewActions } from './OverviewActions';
import { ShortfallNotice } from './ShortfallNotice';
import { WorkoutExerciseList } from './WorkoutExerciseList';

const SECTIONS: { role: ExerciseRole; title: string }[] = [
  { role: 'warmUp', title: 'Warm-up' },
  { role: 'main', title: 'Main exercises' },
  { role: 'coolDown', title: 'Cool-down' },
];

function formatOverline({ target, availability }: WorkoutOverview, today: CalendarDate): string {
  if (target.kind === 'challenge') return `Day ${target.dayNumber} of ${CHALLENGE_DAY_COUNT}`;
  if (availability.kind === 'started') return 'In progress';
  if (target.kind === 'class') return 'Class';
  const dueDate = 'dueDate' in availability ? availability.dueDate : today;
  return `${formatUpcomingDay(dueDate, today)}'s workout`;
}

export function WorkoutOverviewScreen({ target }: { target: WorkoutTarget }): ReactElement {
  const today = useToday();
  const planSource = usePlanDraft().source;
  const overview = useWorkoutOverview(target);
  const { availability, exercises, shortfall } = overview;
  const startedWorkout = availability.kind === 'started' ? availability.draft : undefined;
  const source = target.kind === 'class' ? target : (startedWorkout?.source ?? planSource);
  const planned = target.kind === 'plan' && source.kind === 'plan' ? source : undefined;
  const title =
    target.kind === 'challenge'
      ? catalog.getChallenge(target.challengeId).title
      : formatWorkoutTitle(source);
  const readyMade =
    target.kind === 'class' && target.selection.kind === 'readyMade'
      ? READY_MADE_TEXTS[target.selection.id]
      : undefined;
  const roleSections = SECTIONS.map((section) => ({
    ...section,
    items: exercises.filter((item) => catalog.getExercise(item.exerciseId).role === section.role),
  })).filter(({ items }) => items.length > 0);
  // A ready-made class has an order of its own, in which the roles mix.
  const sections = readyMade ? [{ title: readyMade.description, items: exercises }] : roleSections;

  return (
    <Screen
      header={<TopBar overline={formatOverline(overview, today)} title={title} />}
      footer={<OverviewActions overview={overview} />}
    >
      <View style={styles.heading}>
        {planned?.name && (
          <Text variant="label" color="accent">
            {formatAreas(planned.areas)}
            {planned.name.effort === 'light' && ' · A light day'}
          </Text>
        )}
        <WorkoutFacts exercises={exercises} stillnessSeconds={getStillnessSeconds(target)} />
        {readyMade?.note && <Text variant="bodySmall">{readyMade.note}</Text>}
        <Text variant="caption" color="textMuted">
          {startedWorkout ? 'Tap an exercise to watch it.' : 'Tap an exercise to watch or swap it.'}
        </Text>
      </View>
      {shortfall && <ShortfallNotice shortfall={shortfall} />}
      {sections.map((section) => (
        <WorkoutExerciseList
          key={section.title}
          title={section.title}
          exercises={section.items}
          newExerciseId={planned?.newExerciseId}
          finishedExerciseIds={startedWorkout?.finishedExerciseIds}
          onPress={(exerciseId) => openWorkoutExercise(exerciseId, target)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xxs } });
