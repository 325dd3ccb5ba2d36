import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatChallengeTitle, formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { getDayActivity } from '@/engines/progress/monthCalendar';
import { getCoverExerciseId } from '@/engines/workout/coverExercise';
import { listExerciseLogs } from '@/engines/workout/workout';
import { useToday } from '@/hooks/useToday';
import { formatSets } from '@/text/format';
import { formatPastDate } from '@/text/formatDate';
import type { CalendarDate } from '@/types/calendar';
import type { History } from '@/types/history';
import type { Workout } from '@/types/workout';

import { formatWorkoutOutcome } from './progressText';

function WorkoutCard({ workout }: { workout: Workout }): ReactElement {
  const { exercises } = workout;
  return (
    <ListCard>
      <ListRow
        title={formatWorkoutTitle(workout.source)}
        description={formatWorkoutOutcome(workout)}
        leading={
          exercises.length > 0 && (
            <ExerciseThumbnail exerciseId={getCoverExerciseId(exercises, catalog)} />
          )
        }
      />
      {listExerciseLogs(workout).map(({ exerciseId, amountDone, setsDone }) => {
        const exercise = catalog.getExercise(exerciseId);
        return (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            value={formatSets(exercise, { amount: amountDone, sets: setsDone })}
          />
        );
      })}
    </ListCard>
  );
}

interface DayActivitySheetProps {
  history: History;
  date: CalendarDate;
  onClose: () => void;
}

export function DayActivitySheet({ history, date, onClose }: DayActivitySheetProps): ReactElement {
  const today = useToday();
  const { workouts, ticks } = getDayActivity(history, date);
  const emptyText = date === today ? 'Nothing yet today.' : 'A day off. Rest counts too.';
  return (
    <Sheet
      title={formatPastDate(date, today, 'weekdayDayMonth')}
      text={workouts.length + ticks.length === 0 ? emptyText : undefined}
      onClose={onClose}
      actions={<Button title="Close" variant="link" onPress={onClose} />}
    >
      {ticks.length > 0 && (
        <ListCard>
          {ticks.map(({ enrollmentId, challengeId, dayNumber }) => (
            <ListRow
              key={`${enrollmentId}/${dayNumber}`}
              icon="checkmark-circle"
              title={formatChallengeTitle(challengeId)}
              value={`Day ${dayNumber} ticked`}
            />
          ))}
        </ListCard>
      )}
      {workouts.map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} />
      ))}
    </Sheet>
  );
}
