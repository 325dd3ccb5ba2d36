import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AREA_LABELS } from '@/text/labels';
import { sizes, spacing } from '@/theme';
import { AREAS, type Area } from '@/types/catalog';

import { Chip } from './Chip';

interface AreaFilterProps {
  /** Undefined selects all areas. */
  area: Area | undefined;
  onChange: (area: Area | undefined) => void;
}

export function AreaFilter({ area, onChange }: AreaFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Area"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip title="All" isSelected={area === undefined} onPress={() => onChange(undefined)} />
      {AREAS.map((option) => (
        <Chip
          key={option}
          title={AREA_LABELS[option]}
          isSelected={option === area}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  chips: { gap: spacing.xs, paddingHorizontal: sizes.gutter },
});
