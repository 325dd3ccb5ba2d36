import type { CalendarDate } from './calendar';
import type { ChallengeEnrollment, ChallengeTick } from './challenge';
import type { Workout } from './workout';

export interface HistoryTick extends ChallengeTick {
  enrollmentId: string;
  challengeId: string;
}

/** The workouts and ticks of one Monday-to-Sunday week: the unit in which history is stored. */
export interface HistoryWeek {
  weekStart: CalendarDate;
  workouts: Workout[];
  ticks: HistoryTick[];
  /** The weekly target under the plan of that time, so that a later plan does not judge it anew. */
  targetDayCount?: number;
}

/** Read access to history. Each part is loaded when it is first requested. */
export interface History {
  /** Returns the week that contains `date`; it is empty when nothing is stored for it. */
  getWeek(date: CalendarDate): HistoryWeek;
  /** Returns the Monday of every stored week, oldest first, without loading the weeks. */
  listWeekStarts(): CalendarDate[];
  /** Returns the completed and left enrollments, in the order in which they ended. */
  listPastEnrollments(): ChallengeEnrollment[];
}

/** Totals over all weeks, updated with every save so that launch and Home load one week only. */
export interface HistorySummary {
  activeDayCount: number;
  completedWorkoutCount: number;
  /** The duration of every finished exercise, rests included. */
  exerciseSeconds: number;
  lastCompletedWorkoutDate?: CalendarDate;
  /** The weeks that hold a workout in progress or one whose rating is pending. */
  openWeekStarts: CalendarDate[];
}
