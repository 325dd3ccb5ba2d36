import { WEEK_KEY_PREFIX } from '@/storage/recordFormat';
import { formatCount } from '@/text/format';
import { formatDate } from '@/text/formatDate';
import { calendarDateSchema } from '@/types/primitives';
import type { RecordKey } from '@/types/records';

type Version1Key = 'progression' | 'activeEnrollments' | 'pastEnrollments';

const SETTING_SUBJECT = 'one of your settings';

const SUBJECTS: Record<string, string> = {
  onboarding: 'your answers',
  profile: 'your answers',
  account: 'your sign-in',
  pendingCode: 'your sign-in',
  plan: 'your plan',
  training: 'your amounts',
  progression: 'your amounts',
  preferences: 'your cautions and hidden exercises',
  enrollments: 'your challenges',
  activeEnrollments: 'your challenges',
  pastEnrollments: 'your finished challenges',
  summary: 'your totals, which we have counted again',
  lessons: 'your finished lessons',
  checkIns: 'your check-in results',
  lastRating: 'changing your last answer',
  damage: 'an earlier notice like this one',
  coach: SETTING_SUBJECT,
  classChoices: SETTING_SUBJECT,
  appearance: SETTING_SUBJECT,
} satisfies Record<RecordKey | Version1Key, string>;

function formatWeeks(weekKeys: readonly string[]): string {
  const weekStart = calendarDateSchema.safeParse(weekKeys[0]?.slice(WEEK_KEY_PREFIX.length)).data;
  return weekKeys.length === 1 && weekStart
    ? `your history for the week of ${formatDate(weekStart, 'dayMonthYear')}`
    : `${formatCount(weekKeys.length, 'week')} of your history`;
}

/** Returns "This affects your plan and your history for the week of 4 January 2027." */
export function formatDamage(unreadableKeys: readonly string[]): string {
  const weekKeys = unreadableKeys.filter((key) => key.startsWith(WEEK_KEY_PREFIX));
  const subjects = unreadableKeys
    .filter((key) => !weekKeys.includes(key))
    .map((key) => SUBJECTS[key] ?? SETTING_SUBJECT);
  if (weekKeys.length > 0) subjects.push(formatWeeks(weekKeys));
  return `This affects ${[...new Set(subjects)].join(' and ')}.`;
}
