import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { openWorkoutOverview } from '@/components/exercises/exerciseNavigation';
import { ShortfallNotice } from '@/components/exercises/ShortfallNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { getWorkoutSeconds, roundToMinutes } from '@/engines/workout/durations';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { usePace } from '@/hooks/useUser';
import { useWorkoutOverview } from '@/hooks/useWorkoutOverview';
import { changeClassChoices } from '@/stores/classes/classActions';
import { sizes, spacing } from '@/theme';
import { CLASS_EFFORTS, CLASS_MINUTES_OPTIONS, type ClassChoices } from '@/types/classes';
import type { WorkoutTarget } from '@/types/plan';

import { EFFORT_LABELS } from './classText';
import { FocusChips } from './FocusChips';

const MINUTES_OPTIONS = CLASS_MINUTES_OPTIONS.map((value) => ({ value, title: String(value) }));
const EFFORT_OPTIONS = CLASS_EFFORTS.map((value) => ({ value, title: EFFORT_LABELS[value] }));

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

function StartActions({ choices }: { choices: ClassChoices }): ReactElement {
  const target = useMemo<WorkoutTarget>(
    () => ({ kind: 'class', selection: { kind: 'custom', ...choices } }),
    [choices],
  );
  const { availability, exercises, shortfall } = useWorkoutOverview(target);
  const { draft } = availability;
  const startWorkout = useStartWorkout();
  const builtMinutes = roundToMinutes(getWorkoutSeconds(exercises, catalog, usePace()));
  const minutes = shortfall?.isShorter ? builtMinutes : choices.minutes;

  return (
    <>
      <View style={styles.actions}>
        <Button
          title={availability.kind === 'started' ? 'Resume class' : `Start ${minutes}-minute class`}
          onPress={() => draft && startWorkout(draft)}
          style={styles.start}
        />
        <IconButton
          icon="list-outline"
          label="See the exercises"
          variant="tonal"
          size={sizes.button}
          onPress={() => openWorkoutOverview(target)}
        />
      </View>
      {shortfall?.isShorter && <ShortfallNotice shortfall={shortfall} />}
    </>
  );
}

/** Each choice is saved as it is made, and is the preselected one next time. */
export function CustomClassCard(): ReactElement {
  const runtime = useRuntime();
  const choices = useRecords((records) => records.classChoices);
  // The six lengths need part of a narrow window's gutters to stay 48 points wide.
  const isNarrow = useIsNarrow();
  const inset = isNarrow ? spacing.xs : spacing.md;

  return (
    <Card style={[{ gap: spacing.xs, paddingHorizontal: inset }, isNarrow && styles.narrowCard]}>
      <Field label="Focus">
        <FocusChips
          inset={inset}
          value={choices.focus}
          onChange={(focus) => changeClassChoices(runtime, { focus })}
        />
      </Field>
      <Field label="Minutes">
        <SegmentedControl
          label="Minutes"
          options={MINUTES_OPTIONS}
          value={choices.minutes}
          onChange={(minutes) => changeClassChoices(runtime, { minutes })}
          isOnCard
        />
      </Field>
      <Field label="Effort">
        <SegmentedControl
          label="Effort"
          options={EFFORT_OPTIONS}
          value={choices.effort}
          onChange={(effort) => changeClassChoices(runtime, { effort })}
          isOnCard
        />
      </Field>
      <StartActions choices={choices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCard: { marginHorizontal: -spacing.sm },
  field: { gap: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
  start: { flex: 1, paddingHorizontal: spacing.xs },
});
