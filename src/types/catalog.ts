export const AREAS = ['belly', 'glutes', 'thighs', 'arms', 'back', 'posture'] as const;
export type Area = (typeof AREAS)[number];

export const CAUTIONS = ['neck', 'wrists', 'lowerBack', 'knees', 'shoulders', 'bones'] as const;
export type Caution = (typeof CAUTIONS)[number];

export type BodyPosition = 'supine' | 'sideLying' | 'prone' | 'allFours' | 'seated';

export type SpineAction =
  'neutral' | 'flexion' | 'extension' | 'flexionExtension' | 'rotation' | 'lateral';

export type ExerciseRole = 'warmUp' | 'main' | 'coolDown';

export interface Exercise {
  id: string;
  name: string;
  areas: Area[];
  /** The unit of every amount: repetitions for `reps`, seconds for `hold`. Amounts are per side. */
  mode: 'reps' | 'hold';
  baseAmount: number;
  minAmount: number;
  maxAmount: number;
  /** 1-5. */
  difficulty: number;
  position: BodyPosition;
  sides: 1 | 2;
  /** The two sides take turns within a set, the left one first, with no pause to switch. */
  isAlternating: boolean;
  /** The duration of one repetition on one side. Absent for a hold. */
  secondsPerRep?: 3 | 6;
  spine: SpineAction;
  role: ExerciseRole;
  cautions: Caution[];
  steps: string[];
  breathing: string;
  easierVersion: string;
  /** Every main exercise is one step of one progression. Both are absent for the other roles. */
  progressionId?: string;
  /** 0 for the easiest step. */
  stepIndex?: number;
  demoVideoKey: string;
  /** Media key of the full set-up, in the first voice. */
  cueAudioKey: string;
}

export const CHALLENGE_DAY_COUNT = 28;

export interface Challenge {
  id: string;
  title: string;
  description: string;
  area: Area;
  intensity: 'gentle' | 'stronger';
  coverExerciseId: string;
  /** One name for each of the four weeks. */
  weekNames: string[];
  /** One list for each of the 28 days. */
  dailyExerciseIds: string[][];
}
