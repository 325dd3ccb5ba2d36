import type { UnitSystem } from '@/types/profile';

import {
  getHeightText,
  getMeasurementValues,
  getWeightText,
  parseHeight,
  parseMeasurements,
  parseWeight,
  type MeasurementValues,
} from './measurements';

/** Returns the inputs of both unit systems as they show what `values` would save. */
function normalizeValues(values: MeasurementValues): MeasurementValues {
  return getMeasurementValues(parseMeasurements(values));
}

/** Returns whether the text that `unitSystem` already holds converts to the current text. */
function isConversionCurrent(
  values: MeasurementValues,
  unitSystem: UnitSystem,
  getText: (values: MeasurementValues) => string,
): boolean {
  const target = { ...normalizeValues({ ...values, unitSystem }), unitSystem: values.unitSystem };
  return getText(target) !== '' && getText(target) === getText(normalizeValues(values));
}

function switchHeight(
  values: MeasurementValues,
  unitSystem: UnitSystem,
): Partial<MeasurementValues> {
  if (isConversionCurrent(values, unitSystem, getHeightText)) return {};
  const text = getHeightText(values);
  const moved = { ...values, unitSystem, centimetres: text, feet: text, inches: '' };
  // No text is a valid height in both unit systems.
  const valid = [values, moved].find((reading) => parseHeight(reading).value !== undefined);
  const { centimetres, feet, inches } = valid ? normalizeValues(valid) : moved;
  return unitSystem === 'metric' ? { centimetres } : { feet, inches };
}

function switchWeight(
  values: MeasurementValues,
  unitSystem: UnitSystem,
  savedValues: Partial<MeasurementValues>,
): Partial<MeasurementValues> {
  if (isConversionCurrent(values, unitSystem, getWeightText)) return {};
  const text = getWeightText(values);
  const moved = { ...values, unitSystem, kilograms: text, pounds: text };
  const isTyped =
    text !== getWeightText({ ...values, ...savedValues, unitSystem: values.unitSystem });
  const readings = isTyped ? [moved, values] : [values];
  const valid = readings.find((reading) => parseWeight(reading).value !== undefined);
  const { kilograms, pounds } = valid ? normalizeValues(valid) : moved;
  return unitSystem === 'metric' ? { kilograms } : { pounds };
}

/**
 * Returns the inputs that change when the user switches to `unitSystem`. What she typed was probably
 * meant in that unit, so it keeps its number unless it is valid only in the previous one. A quantity
 * that is unchanged from `savedValues` is converted.
 */
export function switchUnitSystem(
  values: MeasurementValues,
  unitSystem: UnitSystem,
  savedValues: Partial<MeasurementValues>,
): Partial<MeasurementValues> {
  return {
    unitSystem,
    ...switchHeight(values, unitSystem),
    ...switchWeight(values, unitSystem, savedValues),
  };
}
