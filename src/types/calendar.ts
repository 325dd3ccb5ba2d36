/** A local calendar day, `YYYY-MM-DD`. Values compare correctly as strings. */
export type CalendarDate = string;

/** An instant in ISO 8601, UTC. */
export type Timestamp = string;

/** A local time of day, `HH:mm`. */
export type TimeOfDay = string;

/** A day of the week, 0-6, where 0 is Sunday. */
export type WeekDay = number;

/** How the phone writes dates and times. Month and day names are English in every region. */
export interface RegionalFormat {
  isMonthFirst: boolean;
  uses24HourClock: boolean;
}
