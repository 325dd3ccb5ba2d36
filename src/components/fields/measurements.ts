import { HEIGHT_RANGE_CM, WEIGHT_RANGE_KG, type Profile, type UnitSystem } from '@/types/profile';

export type Measurements = Pick<Profile, 'unitSystem' | 'heightCm' | 'weightKg'>;

/** The inputs as typed. Each unit keeps its own text, so switching back shows what was typed. */
export interface MeasurementValues {
  unitSystem: UnitSystem;
  centimetres: string;
  feet: string;
  inches: string;
  kilograms: string;
  pounds: string;
}

/** `value` is in centimetres or kilograms. Both properties are absent for an empty input. */
interface ParsedMeasurement {
  value?: number;
  error?: string;
}

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KG_PER_POUND = 0.45359237;
const DISPLAYED_DECIMAL_COUNT = 1;
const STORED_DECIMAL_COUNT = 2;

const HEIGHT_ERRORS: Record<UnitSystem, string> = {
  metric: `Enter a height from ${HEIGHT_RANGE_CM.min} to ${HEIGHT_RANGE_CM.max} cm`,
  imperial: 'Enter a height from 3 ft 4 in to 7 ft 6 in',
};

const WEIGHT_ERRORS: Record<UnitSystem, string> = {
  metric: `Enter a weight from ${WEIGHT_RANGE_KG.min} to ${WEIGHT_RANGE_KG.max} kg`,
  imperial: 'Enter a weight from 67 to 551 lb',
};

const UNIT_SUFFIXES = {
  centimetres: /(cms?|centimet(re|er)s?)\.?$/,
  inches: /("|”|''|’’|ins?|inch|inches)\.?$/,
  kilograms: /(kgs?|kilos?|kilogram(me)?s?)\.?$/,
  pounds: /(lbs?|pounds?)\.?$/,
};

/** Whole feet, then optionally a unit and the inches: `5`, `5ft` or `5'6"`. */
const FEET_PATTERN = /^(\d*)(?:(?:'|’|ft\.?|foot|feet)(.*))?$/;

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Returns NaN unless `text` is one number, with a decimal point or comma, in the given unit. */
function parseQuantity(text: string, unit: keyof typeof UNIT_SUFFIXES): number {
  const numberText = normalizeText(text).replace(UNIT_SUFFIXES[unit], '').replace(',', '.');
  return /^\d+\.?\d*$/.test(numberText) ? Number(numberText) : NaN;
}

/** Returns the total in inches, or NaN. A fraction of a foot is refused: `5.6` may mean 5 ft 6 in. */
function parseFeetAndInches({ feet, inches }: MeasurementValues): number {
  const match = FEET_PATTERN.exec(normalizeText(feet));
  if (!match) return NaN;
  const [, feetText, inchesAfterFeet] = match;
  const inchesText = inches.trim();
  if (inchesAfterFeet && inchesText) return NaN;
  const footCount = Number(feetText);
  const inchCount = parseQuantity(inchesAfterFeet || inchesText || '0', 'inches');
  if (footCount > 0 && inchCount >= INCHES_PER_FOOT) return NaN;
  return footCount * INCHES_PER_FOOT + inchCount;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Compares at the displayed precision, so that a limit stays valid after a unit conversion. */
function checkRange(
  value: number,
  { min, max }: { min: number; max: number },
  error: string,
): ParsedMeasurement {
  const displayedValue = roundToDecimals(value, DISPLAYED_DECIMAL_COUNT);
  const isInRange = displayedValue >= min && displayedValue <= max;
  if (!isInRange) return { error };
  return { value: Math.min(max, Math.max(min, roundToDecimals(value, STORED_DECIMAL_COUNT))) };
}

export function getHeightText({
  unitSystem,
  centimetres,
  feet,
  inches,
}: MeasurementValues): string {
  return (unitSystem === 'metric' ? centimetres : `${feet} ${inches}`).trim();
}

export function getWeightText({ unitSystem, kilograms, pounds }: MeasurementValues): string {
  return (unitSystem === 'metric' ? kilograms : pounds).trim();
}

export function parseHeight(values: MeasurementValues): ParsedMeasurement {
  if (!getHeightText(values)) return {};
  const heightCm =
    values.unitSystem === 'metric'
      ? parseQuantity(values.centimetres, 'centimetres')
      : parseFeetAndInches(values) * CM_PER_INCH;
  return checkRange(heightCm, HEIGHT_RANGE_CM, HEIGHT_ERRORS[values.unitSystem]);
}

export function parseWeight(values: MeasurementValues): ParsedMeasurement {
  if (!getWeightText(values)) return {};
  const weightKg =
    values.unitSystem === 'metric'
      ? parseQuantity(values.kilograms, 'kilograms')
      : parseQuantity(values.pounds, 'pounds') * KG_PER_POUND;
  return checkRange(weightKg, WEIGHT_RANGE_KG, WEIGHT_ERRORS[values.unitSystem]);
}

/** An empty or invalid input becomes undefined. */
export function parseMeasurements(values: MeasurementValues): Measurements {
  return {
    unitSystem: values.unitSystem,
    heightCm: parseHeight(values).value,
    weightKg: parseWeight(values).value,
  };
}

function formatDecimal(value: number | undefined): string {
  return value === undefined ? '' : String(roundToDecimals(value, DISPLAYED_DECIMAL_COUNT));
}

/** Rounds to half an inch. */
function formatFeetAndInches(heightCm?: number): Pick<MeasurementValues, 'feet' | 'inches'> {
  if (heightCm === undefined) return { feet: '', inches: '' };
  const inchCount = Math.round((heightCm / CM_PER_INCH) * 2) / 2;
  return {
    feet: String(Math.floor(inchCount / INCHES_PER_FOOT)),
    inches: String(inchCount % INCHES_PER_FOOT),
  };
}

export function getMeasurementValues({
  unitSystem = 'metric',
  heightCm,
  weightKg,
}: Partial<Measurements>): MeasurementValues {
  return {
    unitSystem,
    centimetres: formatDecimal(heightCm),
    ...formatFeetAndInches(heightCm),
    kilograms: formatDecimal(weightKg),
    pounds: formatDecimal(weightKg && weightKg / KG_PER_POUND),
  };
}
