import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme';
import type { UnitSystem } from '@/types/profile';

import { LabelledField } from './LabelledField';
import { parseHeight, parseWeight, type MeasurementValues } from './measurements';
import { switchUnitSystem } from './switchUnitSystem';

const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', title: 'Metric' },
  { value: 'imperial', title: 'Imperial' },
] as const;

const INPUTS = {
  centimetres: { label: 'Height', unit: 'cm', parse: parseHeight },
  feet: { label: 'Height, feet', unit: 'ft', parse: parseHeight },
  inches: { label: 'Height, inches', unit: 'in', parse: parseHeight },
  kilograms: { label: 'Weight', unit: 'kg', parse: parseWeight },
  pounds: { label: 'Weight', unit: 'lb', parse: parseWeight },
};

type InputName = keyof typeof INPUTS;

const QUANTITY_INPUT_NAMES: Record<UnitSystem, Record<'height' | 'weight', InputName[]>> = {
  metric: { height: ['centimetres'], weight: ['kilograms'] },
  imperial: { height: ['feet', 'inches'], weight: ['pounds'] },
};

interface QuantityInputProps {
  name: InputName;
  /** The inputs that make up the same quantity, and are validated with this one. */
  quantityNames: InputName[];
}

function QuantityInput({ name, quantityNames }: QuantityInputProps): ReactElement {
  const { label, unit, parse } = INPUTS[name];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<MeasurementValues, InputName>({
    name,
    rules: { validate: (_, values) => parse(values).error, deps: quantityNames },
  });
  return (
    <View style={name === 'feet' ? styles.narrowInput : styles.input}>
      <TextField
        ref={ref}
        label={label}
        unit={unit}
        variant="figure"
        inputMode="decimal"
        returnKeyType="done"
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}

function QuantityField({ label, names }: { label: string; names: InputName[] }): ReactElement {
  const { errors } = useFormState<MeasurementValues>({ name: names });
  const error = names.map((name) => errors[name]?.message).find(Boolean);
  return (
    <LabelledField label={label} isOptional error={error}>
      <View style={styles.inputs}>
        {names.map((name) => (
          <QuantityInput key={name} name={name} quantityNames={names} />
        ))}
      </View>
    </LabelledField>
  );
}

export function MeasurementsField(): ReactElement {
  const { formState, getValues, reset } = useFormContext<MeasurementValues>();
  const unitSystem = useWatch<MeasurementValues, 'unitSystem'>({ name: 'unitSystem' });
  const { height, weight } = QUANTITY_INPUT_NAMES[unitSystem];

  function selectUnitSystem(selectedSystem: UnitSystem): void {
    if (selectedSystem === unitSystem) return;
    const values = getValues();
    const changes = switchUnitSystem(values, selectedSystem, formState.defaultValues ?? {});
    // One update for all inputs, which also clears the errors that name the previous unit.
    reset({ ...values, ...changes }, { keepDefaultValues: true });
  }

  return (
    <>
      <SegmentedControl
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        value={unitSystem}
        onChange={selectUnitSystem}
      />
      <QuantityField label="Height" names={height} />
      <QuantityField label="Weight" names={weight} />
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 3 },
  narrowInput: { flex: 2 },
});
