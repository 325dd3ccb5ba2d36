import { useNavigation } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { goBack } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { listSwapOptions } from '@/engines/swaps/swap';
import type { WorkoutOverview } from '@/engines/workout/workoutOverview';
import { usePlanRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { swapExercise } from '@/stores/exercises/preferenceActions';
import { getUser } from '@/stores/plan/planSelectors';
import { formatSets } from '@/text/format';
import { spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { HideExerciseSheet } from './HideExerciseSheet';

type SwapScope = 'day' | 'permanent';

const SCOPE_TEXTS: Record<SwapScope, { action: string; result: string }> = {
  day: { action: 'Swap for today only', result: 'For today only.' },
  permanent: {
    action: 'Swap for good',
    result: 'You can undo this in Settings, under Hidden exercises.',
  },
};

const NO_OPTION_REASON = {
  title: 'Nothing to swap in',
  text: 'No other exercise for this area suits your level and fits this workout.',
};

const DUE_INTRODUCTION = 'These work the same area and fit your time.';
const LATER_INTRODUCTION =
  "This workout isn't due today, so a swap is for good. On the day, you can swap for that day only.";
const TARGET_NOTICE = "It's your target move, so a swap for good changes your programme's target.";

/** Returns "8 reps", after "Easier" or "Harder" when the difficulty differs from the original's. */
function formatOption(candidate: Exercise, option: WorkoutExercise, original: Exercise): string {
  const amount = formatSets(candidate, option);
  if (candidate.difficulty === original.difficulty) return amount;
  return `${candidate.difficulty < original.difficulty ? 'Easier' : 'Harder'} · ${amount}`;
}

interface SwapSheetProps {
  exercise: Exercise;
  overview: WorkoutOverview;
  onClose: () => void;
}

/** Returns to the overview after a swap. With no option, it offers to hide the exercise. */
export function SwapSheet({ exercise, overview, onClose }: SwapSheetProps): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const records = usePlanRecords();
  const options = useMemo(
    () => listSwapOptions(overview.target, exercise, records.plan, getUser(records, overview.date)),
    [overview, exercise, records],
  );
  // A swap for today would expire before a workout that is due later.
  const isDue = overview.availability.kind === 'due';
  const scopes: SwapScope[] = isDue ? ['day', 'permanent'] : ['permanent'];
  const introduction = isDue ? DUE_INTRODUCTION : LATER_INTRODUCTION;
  const isTarget = records.plan.targetExerciseId === exercise.id;
  const [selectedId, setSelectedId] = useState<string>();
  const selected = options.find((option) => option.exerciseId === selectedId) ?? options[0];

  function handleSwap(replacementId: string, scope: SwapScope): void {
    onClose();
    // Unlike the router's, this call is not queued, so the save does not render the closing screen.
    navigation.goBack();
    swapExercise(runtime, {
      exerciseId: exercise.id,
      replacementId,
      date: scope === 'day' ? overview.date : undefined,
    });
    const { name } = catalog.getExercise(replacementId);
    showToast(`${name} replaces ${exercise.name}`, SCOPE_TEXTS[scope].result);
  }

  if (selected === undefined) {
    return (
      <HideExerciseSheet
        exercise={exercise}
        reason={NO_OPTION_REASON}
        onClose={onClose}
        onHidden={goBack}
      />
    );
  }
  return (
    <Sheet
      title={`Swap ${exercise.name}`}
      text={isTarget ? `${introduction} ${TARGET_NOTICE}` : introduction}
      onClose={onClose}
      actions={
        <>
          {scopes.map((scope, scopeIndex) => (
            <Button
              key={scope}
              title={SCOPE_TEXTS[scope].action}
              variant={scopeIndex === 0 ? 'primary' : 'tonal'}
              onPress={() => handleSwap(selected.exerciseId, scope)}
            />
          ))}
          <Button title="Cancel" variant="link" onPress={onClose} />
        </>
      }
    >
      <View role="radiogroup" aria-label="Replacement" style={styles.options}>
        {options.map((option) => {
          const candidate = catalog.getExercise(option.exerciseId);
          return (
            <ChoiceRow
              key={candidate.id}
              title={candidate.name}
              description={formatOption(candidate, option, exercise)}
              leading={<ExerciseThumbnail exerciseId={candidate.id} />}
              isSelected={option === selected}
              onPress={() => setSelectedId(candidate.id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.xs } });
