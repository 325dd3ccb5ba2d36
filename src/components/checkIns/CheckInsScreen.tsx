import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { getMilestoneKey } from '@/engines/checkIns/milestones';
import { listSeries } from '@/engines/checkIns/results';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';
import { formatPastDate } from '@/text/formatDate';
import type { CheckIn } from '@/types/checkIns';

import { CheckInChart } from './CheckInChart';
import { CheckInRow } from './CheckInRow';
import { formatHoldName } from './checkInText';
import { DeleteCheckInSheet } from './DeleteCheckInSheet';
import { useCheckInResults, useOpenCheckIn } from './useCheckIns';

const EXPLANATION = 'One timed hold, in your first week and at the end of each phase.';

function ResultRow({ result, onDelete }: { result: CheckIn; onDelete: () => void }): ReactElement {
  const date = formatPastDate(result.date, useToday(), 'shortDayMonth');
  return (
    <ListRow
      title={formatCount(result.seconds, 'second')}
      description={`${formatHoldName(result)} · ${date}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Delete the result of ${date}`}
          variant="plain"
          onPress={onDelete}
        />
      }
    />
  );
}

/** Every result of every programme, under the chart of the latest hold. */
export function CheckInsScreen(): ReactElement {
  const results = useCheckInResults();
  const checkIn = useOpenCheckIn();
  // An attempt at another hold would replace a result that it cannot be compared with.
  const canRetry = checkIn?.result !== undefined && !checkIn.isHoldChanged;
  const [resultToDelete, setResultToDelete] = useState<CheckIn>();
  const latest = results.at(-1);
  const header = <TopBar title="Check-ins" />;

  if (!latest) {
    return (
      <Screen header={header}>
        <EmptyState title="No results yet" text={EXPLANATION} pictureExerciseId="bridge-hold">
          <CheckInRow />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      firstColumn={
        <>
          <CheckInChart series={listSeries(results, latest)} />
          <CheckInRow />
          {canRetry && (
            <Button
              title="Try the latest again"
              variant="tonal"
              onPress={() => router.navigate('/check-in')}
            />
          )}
        </>
      }
    >
      <ListCard title="All results">
        {[...results].reverse().map((result) => (
          <ResultRow
            key={getMilestoneKey(result)}
            result={result}
            onDelete={() => setResultToDelete(result)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {EXPLANATION} Only results of the same hold are compared.
      </Text>
      {resultToDelete && (
        <DeleteCheckInSheet result={resultToDelete} onClose={() => setResultToDelete(undefined)} />
      )}
    </Screen>
  );
}
