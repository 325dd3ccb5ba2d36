import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Text } from '@/components/ui/Text';
import { countAllowedExercises } from '@/engines/exercises/exclusion';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { CAUTION_LABELS } from '@/text/labels';
import { spacing } from '@/theme';
import { CAUTIONS } from '@/types/catalog';

import { CAUTION_DESCRIPTIONS } from './cautionDescriptions';

/** Saves each choice at once, with or without a plan. */
export function CautionPicker(): ReactElement {
  const runtime = useRuntime();
  const preferences = useRecords((records) => records.preferences);
  const { cautions } = preferences;
  const allowedCount = countAllowedExercises(preferences, catalog);

  return (
    <>
      <Text color="textMuted">
        We'll replace the exercises that ask a lot of these, in your plan and in challenges.
      </Text>
      <Text variant="overline">
        {allowedCount} of {catalog.exercises.length} exercises suit you
      </Text>
      <View role="group" aria-label="Go easy on my" style={styles.choices}>
        {CAUTIONS.map((caution) => {
          const isChosen = cautions.includes(caution);
          return (
            <ChoiceRow
              key={caution}
              role="checkbox"
              title={CAUTION_LABELS[caution]}
              description={CAUTION_DESCRIPTIONS[caution]}
              isSelected={isChosen}
              onPress={() => setCaution(runtime, caution, !isChosen)}
            />
          );
        })}
      </View>
      {cautions.length > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          title="Your workouts may be shorter"
          text="We never put these exercises back to fill the time. With an injury or a medical condition, ask your doctor first."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.xs } });
