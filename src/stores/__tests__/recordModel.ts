/**
 * What the records should add up to, by the rules of docs/workouts.md. Days are offsets from the
 * first one. Every workout has ten exercises, and `dayNumber` is set for those of the challenge.
 */
export interface Model {
  today: number;
  workouts: {
    day: number;
    dayNumber?: number;
    finishedCount: number;
    seconds: number;
    status: string;
  }[];
  /** The credited day by challenge day number. */
  ticks: Record<number, number>;
  /** How often the tick was undone, by challenge day number. */
  undoCounts: Record<number, number>;
}

const REQUIRED_COUNT = 8;

/** Ends the selected workouts in progress. Those that are not completed take `status`. */
export function endWorkouts(model: Model, status: string, isSelected = (_workout) => true) {
  for (const workout of model.workouts) {
    if (workout.status !== 'inProgress' || !isSelected(workout)) continue;
    workout.status = workout.finishedCount >= REQUIRED_COUNT ? 'completed' : status;
    if (workout.status === 'completed' && workout.dayNumber)
      model.ticks[workout.dayNumber] ??= workout.day;
  }
}

export function setDay(model: Model, day: number) {
  model.today = day;
  endWorkouts(model, 'skipped', (workout) => workout.day !== day);
}

/** Returns the workout, with at least `finishedCount` exercises of `secondsPerExercise` finished. */
export function playWorkout(
  model: Model,
  dayNumber: number | undefined,
  finishedCount: number,
  secondsPerExercise: number,
) {
  let workout = model.workouts.find(
    (other) => other.status === 'inProgress' && other.dayNumber === dayNumber,
  );
  if (!workout) {
    workout = { day: model.today, dayNumber, finishedCount: 0, seconds: 0, status: 'inProgress' };
    if (finishedCount > 0) model.workouts.push(workout);
  }
  workout.finishedCount = Math.max(workout.finishedCount, finishedCount);
  workout.seconds = workout.finishedCount * secondsPerExercise;
  return workout;
}

function getTodayNumber({ today, ticks }: Model) {
  return Math.max(today, Object.values(ticks).filter((day) => day !== today).length) + 1;
}

export function isUnlocked(model: Model, dayNumber: number) {
  return dayNumber <= getTodayNumber(model);
}

export function undoTick(model: Model, dayNumber: number) {
  if (!(dayNumber in model.ticks)) return;
  delete model.ticks[dayNumber];
  model.undoCounts[dayNumber] = (model.undoCounts[dayNumber] ?? 0) + 1;
}

export function importTicks(model: Model, { ticks, undoCounts }: Model) {
  for (const [dayNumber, day] of Object.entries(ticks)) {
    if (undoCounts[dayNumber] === model.undoCounts[dayNumber]) model.ticks[dayNumber] ??= day;
  }
}

export function tickByHand(model: Model, dayNumber: number) {
  endWorkouts(model, 'skipped', (workout) => workout.dayNumber === dayNumber);
  if (!isUnlocked(model, dayNumber)) return;
  const played = model.workouts.filter((workout) => workout.dayNumber === dayNumber);
  const completed = played.filter(({ status }) => status === 'completed');
  const days = (completed.length > 0 ? completed : played).map(({ day }) => day);
  model.ticks[dayNumber] ??= Math.min(
    model.today,
    days.length > 0 ? Math.max(...days) : model.today + dayNumber - getTodayNumber(model),
  );
}

export function getLatestDay({ workouts, ticks }: Model) {
  return Math.max(0, ...workouts.map(({ day }) => day), ...Object.values(ticks));
}

export function getTotals({ today, workouts, ticks }: Model) {
  const completed = workouts.filter(({ status }) => status === 'completed');
  const activeDays = new Set([...completed.map(({ day }) => day), ...Object.values(ticks)]);
  return {
    activeDayCount: [...activeDays].filter((day) => day <= today).length,
    completedWorkoutCount: completed.length,
    planWorkoutCount: completed.filter(({ dayNumber }) => !dayNumber).length,
    playedSeconds: workouts.reduce((sum, { seconds }) => sum + seconds, 0),
    logCount: workouts.reduce((sum, { finishedCount }) => sum + finishedCount, 0),
    ticks,
  };
}
