import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { formatPastDate } from '@/engines/text/formatDate';
import type { CalendarDate } from '@/types/calendar';
import type { Rating, Workout } from '@/types/workout';

export interface RatingSummary {
  title: string;
  text: string;
}

const CHANGED_SUMMARIES: Record<Rating, RatingSummary> = {
  tooEasy: { title: 'A little more next time', text: 'That felt too easy, so your amounts go up.' },
  justRight: { title: 'A small step up', text: 'Just right twice in a row, so you add a little.' },
  tooHard: {
    title: 'A little less next time',
    text: 'That felt too hard, so your amounts go down.',
  },
};

const UNCHANGED_SUMMARIES: Record<Rating, RatingSummary> = {
  tooEasy: { title: 'You are at the top', text: 'These exercises are already at their most.' },
  justRight: { title: 'Steady as you go', text: 'That felt just right, so your amounts stay.' },
  tooHard: {
    title: 'Go at your own pace',
    text: 'These exercises are already at their least. Each one has an easier version.',
  },
};

export function getRatingSummary(rating: Rating, changeCount: number): RatingSummary {
  return (changeCount > 0 ? CHANGED_SUMMARIES : UNCHANGED_SUMMARIES)[rating];
}

/** Names a workout of an earlier day, since several of those can await their ratings. */
export function formatRatingSubtitle({ source, date }: Workout, today: CalendarDate): string {
  if (date === today) return 'Your answer shapes your next workout.';
  return `${formatWorkoutTitle(source)} · ${formatPastDate(date, today, 'weekdayDayMonth')}`;
}
