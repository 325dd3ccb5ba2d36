import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';
import { formatPastDate } from '@/text/formatDate';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';
import type { ExerciseSummary, History } from '@/types/history';
import type { ExerciseLog } from '@/types/workout';

import { ChartCard } from './ChartCard';
import { formatLog } from './progressText';
import { useExerciseLogs } from './useExerciseLogs';

const LATEST_LOG_COUNT = 10;
/** Fits the longest word of a name, in points of unscaled text. */
const TITLE_WIDTH = 174;
const MIN_PICTURE_WIDTH = 100;
const MAX_PICTURE_WIDTH = 162;

function LatestLogs({ exercise, logs }: { exercise: Exercise; logs: ExerciseLog[] }): ReactElement {
  const today = useToday();
  const latestLogs = logs.slice(-LATEST_LOG_COUNT).reverse();
  return (
    <ListCard title="Latest workouts">
      {latestLogs.map((log) => (
        <ListRow
          key={log.workoutId}
          title={formatPastDate(log.date, today, 'weekdayDayMonth')}
          value={formatLog(exercise, log)}
        />
      ))}
    </ListCard>
  );
}

interface ExerciseHistoryProps {
  exercise: Exercise;
  history: History;
  summary: ExerciseSummary;
}

function ExerciseHistory({ exercise, history, summary }: ExerciseHistoryProps): ReactElement {
  const range = useExerciseLogs(history, exercise.id, summary);
  return (
    <>
      <ChartCard exercise={exercise} range={range} />
      {range.logs.length > 0 && <LatestLogs exercise={exercise} logs={range.logs} />}
    </>
  );
}

export function ExerciseProgressScreen({ exercise }: { exercise: Exercise }): ReactElement {
  const history = useRecords((records) => records.history);
  const exerciseSummary = useRecords((records) => records.summary.exercises[exercise.id]);
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.min(width, sizes.maxContentWidth) - 2 * sizes.gutter;
  const pictureWidth = Math.min(columnWidth - TITLE_WIDTH * fontScale, MAX_PICTURE_WIDTH);

  return (
    <Screen
      header={
        <TopBar
          trailing={
            <Button
              title="How to do it"
              variant="link"
              icon="play-circle-outline"
              onPress={() => router.navigate(`/exercise/${exercise.id}`)}
            />
          }
        />
      }
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="headline" role="heading">
            {exercise.name}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {exerciseSummary
              ? formatCount(exerciseSummary.finishedCount, 'workout')
              : 'No workouts yet'}
          </Text>
        </View>
        {pictureWidth >= MIN_PICTURE_WIDTH && (
          <ExercisePicture
            exerciseId={exercise.id}
            style={[styles.picture, { width: pictureWidth }]}
          />
        )}
      </View>
      {exerciseSummary ? (
        <ExerciseHistory exercise={exercise} history={history} summary={exerciseSummary} />
      ) : (
        <Card>
          <CardHeading
            title="Nothing to chart yet"
            text="Finish this exercise in a workout or a challenge day, and its chart starts here."
          />
        </Card>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flex: 1 },
  picture: { borderRadius: radii.option, borderWidth: 1, borderColor: colors.track },
}));
