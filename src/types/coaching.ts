import type { Area } from './catalog';
import type { BreathPhase, CoachVoice } from './coach';

/** One breath of a movement, and the words that cue it. */
export interface MovementPhase {
  breath: BreathPhase;
  seconds: number;
  text: string;
}

/** What the coach can say about one exercise. */
export interface ExerciseTexts {
  setUp: string;
  briefSetUp: string;
  /** They repeat from the start of each set, in step with the video. */
  phases: MovementPhase[];
  tips: string[];
  refinement: string;
  easierOption: string;
  /** One for each side of a two-sided exercise; only the first when the sides alternate. */
  sideCues?: string[];
  /** Starts a hold. A timed exercise without it flows through its phases. */
  entry?: string;
  /** Ends a timed exercise. */
  exit?: string;
}

/** The phrases that belong to no exercise. A list holds variants, unless it says otherwise. */
export interface CoachPhrases {
  /** 1 to 20, and the tens up to 60. */
  numbers: Record<string, string>;
  reps: string;
  seconds: string;
  minutes: string;
  eachSide: string;
  takingTurns: string;
  keepFlowing: string;
  secondSet: string;
  lastSet: string;
  switchSides: string;
  begin: string;
  rests: string[];
  twoMore: string[];
  lastRepetitions: string[];
  halfway: string[];
  tenSecondsLeft: string;
  fiveSecondsLeft: string;
  /** They stand in for an exercise's own entry and exit once those have been overused. */
  entries: string[];
  exits: string[];
  lastExercise: string;
  closings: { completed: string[]; oneMissing: string; severalMissing: string; stillness: string };
  sample: string;
  resume: string;
  challengeDay: string;
  firstAreas: Record<Area, string>;
  middleAreas: Record<Area, string>;
  lastAreas: Record<Area, string>;
  wholeBody: string;
  newToday: string;
  newExercise: string;
  leadIns: string[];
  workoutHalfway: string;
  beganWith: string;
  highestAmount: string;
  encouragements: string[];
  holdEncouragements: string[];
  /** `minutes` names each whole minute, in order. */
  countUp: { instruction: string; minutes: string[] };
}

/** The `get` methods throw for an unknown id. */
export interface CoachCatalog {
  phrases: CoachPhrases;
  getTexts(exerciseId: string): ExerciseTexts;
  getClipSeconds(clipId: string, voice: CoachVoice): number;
}
