import { getMeasurementValues, type Measurements } from '@/components/fields/measurements';
import { WEEK_DAYS } from '@/engines/calendar/dates';
import type { WeekDay } from '@/types/calendar';

const WEEK_DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function getWeekDayName(weekDay: WeekDay): string {
  return WEEK_DAY_NAMES[weekDay] ?? '';
}

export function getShortWeekDayName(weekDay: WeekDay): string {
  return getWeekDayName(weekDay).slice(0, 3);
}

/** Returns "Wed, Fri, Sun · 15 min". */
export function formatSchedule(weekDays: readonly WeekDay[], sessionMinutes: number): string {
  const dayNames = WEEK_DAYS.filter((weekDay) => weekDays.includes(weekDay)).map(
    getShortWeekDayName,
  );
  return `${dayNames.join(', ')} · ${sessionMinutes} min`;
}

/** Returns "168 cm · 62.5 kg" or "5 ft 6 in · 138 lb", and an empty string when neither is set. */
export function formatMeasurements(measurements: Measurements): string {
  const { unitSystem, centimetres, feet, inches, kilograms, pounds } =
    getMeasurementValues(measurements);
  const parts =
    unitSystem === 'metric'
      ? [centimetres && `${centimetres} cm`, kilograms && `${kilograms} kg`]
      : [feet && `${feet} ft ${inches} in`, pounds && `${pounds} lb`];
  return parts.filter(Boolean).join(' · ');
}
