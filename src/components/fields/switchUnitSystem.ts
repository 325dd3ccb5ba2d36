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
  const convertedValues = {
    ...normalizeValues({ ...values, unitSystem }),
    unitSystem: values.unitSystem,
  };
  const convertedText = getText(convertedValues);
  return convertedText !== '' && convertedText === getText(normalizeValues(values));
}

function switchHeight(
  values: MeasurementValues,
  unitSystem: UnitSystem,
): Partial<MeasurementValues> {
  if (isConversionCurrent(values, unitSystem, getHeightText)) return {};
  const text = getHeightText(values);
  const reinterpretedValues = { ...values, unitSystem, centimetres: text, feet: text, inches: '' };
  // No text is a valid height in both unit systems.
  const validValues = [values, reinterpretedValues].find(
    (candidate) => parseHeight(candidate).value !== undefined,
  );
  const { centimetres, feet, inches } = validValues
    ? normalizeValues(validValues)
    : reinterpretedValues;
  return unitSystem === 'metric' ? { centimetres } : { feet, inches };
}

function switchWeight(
  values: MeasurementValues,
  unitSystem: UnitSystem,
  savedValues: Partial<MeasurementValues>,
): Partial<MeasurementValues> {
  if (isConversionCurrent(values, unitSystem, getWeightText)) return {};
  const text = getWeightText(values);
  const reinterpretedValues = { ...values, unitSystem, kilograms: text, pounds: text };
  const savedText = getWeightText({ ...values, ...savedValues, unitSystem: values.unitSystem });
  const candidates = text === savedText ? [values] : [reinterpretedValues, values];
  const validValues = candidates.find((candidate) => parseWeight(candidate).value !== undefined);
  const { kilograms, pounds } = validValues ? normalizeValues(validValues) : reinterpretedValues;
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
