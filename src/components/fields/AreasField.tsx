import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Choice } from '@/components/ui/Choice';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsWide } from '@/components/ui/useIsWide';
import { AREA_LABELS } from '@/text/labels';
import { spacing } from '@/theme';
import { AREAS, type Area } from '@/types/catalog';

import type { AnswerValues } from './answerValues';
import { FieldGroup } from './FieldGroup';
import { sortAreas } from './sortAreas';

const AREA_EXERCISE_IDS: Record<Area, string> = {
  belly: 'teaser',
  glutes: 'bridge',
  thighs: 'clam',
  arms: 'knee-push-up',
  back: 'swan-press',
  posture: 'spine-twist',
};

interface AreaTileProps {
  area: Area;
  isSelected: boolean;
  onPress: () => void;
}

function AreaTile({ area, isSelected, onPress }: AreaTileProps): ReactElement {
  const exercise = catalog.getExercise(AREA_EXERCISE_IDS[area]);
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  return (
    <Choice
      label={AREA_LABELS[area]}
      role="checkbox"
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isWide && styles.third, hasLargeText && styles.fullWidth]}
    >
      {!hasLargeText && <ExercisePicture exerciseId={exercise.id} variant="panel" />}
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="label">{AREA_LABELS[area]}</Text>
          <Text variant="micro" color="textMuted">
            {exercise.name}
          </Text>
        </View>
        <SelectionMark shape="checkbox" isSelected={isSelected} />
      </View>
    </Choice>
  );
}

export function AreasField(): ReactElement {
  const { field, fieldState } = useController<AnswerValues, 'areas'>({
    name: 'areas',
    rules: { validate: (areas) => areas.length > 0 || 'Choose at least one area' },
  });

  function toggleArea(toggledArea: Area): void {
    const selectedAreas = field.value.includes(toggledArea)
      ? field.value.filter((area) => area !== toggledArea)
      : sortAreas([...field.value, toggledArea]);
    field.onChange(selectedAreas);
  }

  return (
    <FieldGroup label="Areas" role="group" error={fieldState.error?.message} style={styles.grid}>
      {AREAS.map((area) => (
        <AreaTile
          key={area}
          area={area}
          isSelected={field.value.includes(area)}
          onPress={() => toggleArea(area)}
        />
      ))}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: '40%', overflow: 'hidden' },
  third: { flexBasis: '30%' },
  fullWidth: { flexBasis: '100%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
