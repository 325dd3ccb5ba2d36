import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import type { RatingResult } from '@/engines/training/ratingResult';
import { formatPastDate } from '@/text/formatDate';
import { RATING_LABELS } from '@/text/labels';
import type { CalendarDate } from '@/types/calendar';
import type { Rating, Workout } from '@/types/workout';

interface RatingSummary {
  title: string;
  text: string;
}

/** Each `text` follows the sentence that repeats her answer. */
const CHANGED_SUMMARIES: Record<Rating, RatingSummary> = {
  tooEasy: { title: 'A little more next time', text: '' },
  justRight: { title: 'A small step up', text: 'Twice in a row adds a little.' },
  tooHard: { title: 'A little less next time', text: '' },
};

const UNCHANGED_SUMMARIES: Record<Rating, RatingSummary> = {
  tooEasy: { title: 'You are at the top', text: 'These exercises are already at their most.' },
  justRight: { title: 'Steady as you go', text: 'Your amounts stay as they are.' },
  tooHard: {
    title: 'Go at your own pace',
    text: 'These exercises are already at their least. Each one has an easier version.',
  },
};

/** Returns "You said it felt too easy.", and names the day of an earlier workout. */
export function formatAnswer({ rating, workout }: RatingResult, today: CalendarDate): string {
  const subject =
    workout.date === today
      ? 'it'
      : `your workout on ${formatPastDate(workout.date, today, 'dayMonth')}`;
  return `You said ${subject} felt ${RATING_LABELS[rating].toLowerCase()}.`;
}

export function getRatingSummary(result: RatingResult, today: CalendarDate): RatingSummary {
  const summaries = result.changes.length > 0 ? CHANGED_SUMMARIES : UNCHANGED_SUMMARIES;
  const { title, text } = summaries[result.rating];
  return { title, text: `${formatAnswer(result, today)} ${text}`.trim() };
}

/** Names a workout of an earlier day, since several of those can await their ratings. */
export function formatRatingSubtitle({ source, date }: Workout, today: CalendarDate): string {
  if (date === today) return 'Your answer shapes your next workout.';
  return `${formatWorkoutTitle(source)} · ${formatPastDate(date, today, 'weekdayDayMonth')}`;
}
