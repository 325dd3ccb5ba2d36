import type { CalendarDate } from './calendar';

export const ENROLLMENT_STATUSES = ['active', 'completed', 'left'] as const;
export type EnrollmentStatus = (typeof ENROLLMENT_STATUSES)[number];

export interface ChallengeTick {
  /** 1-28. */
  dayNumber: number;
  /** The credited date: the cell's own date when ticked by hand, the workout's date when played. */
  date: CalendarDate;
}

export interface ChallengeEnrollment {
  id: string;
  challengeId: string;
  startDate: CalendarDate;
  ticks: ChallengeTick[];
  status: EnrollmentStatus;
}
