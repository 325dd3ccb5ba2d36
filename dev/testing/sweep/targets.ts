import type { ProgrammeMeasures } from './measureProgramme';

type Filter = (programme: ProgrammeMeasures) => boolean;
type Measure = Exclude<keyof ProgrammeMeasures, 'answers' | 'cautions' | 'ratings'>;

export interface Target {
  name: string;
  measure: Measure;
  appliesTo: Filter;
  min?: number;
  max?: number;
  /** The limit is for the median programme, and not for every one. */
  isMedian?: boolean;
}

const isAny: Filter = () => true;
const hasNoCaution: Filter = ({ cautions }) => cautions.length === 0;
const hasOneArea: Filter = (programme) =>
  hasNoCaution(programme) && programme.answers.areas.length === 1;
const hasSeveralAreas: Filter = (programme) => hasNoCaution(programme) && !hasOneArea(programme);
const hasShouldersCaution: Filter = ({ cautions }) => cautions.includes('shoulders');
const hasOtherCaution: Filter = (programme) =>
  !hasNoCaution(programme) && !hasShouldersCaution(programme);
const isCautiousBackPlan: Filter = ({ answers, cautions }) =>
  answers.areas.join() === 'back' && cautions.includes('lowerBack');

// prettier-ignore
export const TARGETS: Target[] = [
  { name: 'Longest workout, share of the length', measure: 'longestShare', appliesTo: isAny, max: 1 },
  { name: 'Shortest workout, share of the length', measure: 'filledShare', appliesTo: hasNoCaution, min: 0.85 },
  { name: 'The same with one caution', measure: 'filledShare', appliesTo: hasOtherCaution, min: 0.85 },
  { name: 'The same with the shoulders caution', measure: 'filledShare', appliesTo: hasShouldersCaution, min: 0.6 },
  { name: 'Share of the time moving', measure: 'movingShare', appliesTo: hasNoCaution, min: 0.58 },
  { name: 'Distinct exercises, several areas', measure: 'distinctCount', appliesTo: hasSeveralAreas, min: 24 },
  { name: 'Distinct exercises, one area', measure: 'distinctCount', appliesTo: hasOneArea, min: 20 },
  { name: 'Distinct exercises, back with the lower-back caution', measure: 'distinctCount', appliesTo: isCautiousBackPlan, min: 22 },
  { name: 'Weeks without a new exercise while one suits', measure: 'weeksWithoutNewCount', appliesTo: hasNoCaution, max: 0 },
  { name: 'Most used main exercise, several areas', measure: 'mostUsedShare', appliesTo: hasSeveralAreas, max: 0.5, isMedian: true },
  { name: 'Most used main exercise, one area', measure: 'mostUsedShare', appliesTo: hasOneArea, max: 0.65, isMedian: true },
  { name: 'Identical consecutive workouts', measure: 'identicalCount', appliesTo: hasNoCaution, max: 0 },
  { name: 'Exercises shared with the previous workout', measure: 'sharedCount', appliesTo: hasNoCaution, min: 1 },
  { name: 'Overlap with the previous workout, several areas', measure: 'overlapShare', appliesTo: hasSeveralAreas, max: 0.4 },
  { name: 'Overlap with the previous workout, one area', measure: 'overlapShare', appliesTo: hasOneArea, max: 0.4, isMedian: true },
  { name: 'Target exercise missed', measure: 'missedTargetCount', appliesTo: isAny, max: 0 },
  { name: 'Position changes in a workout', measure: 'positionChangeCount', appliesTo: isAny, max: 5 },
  { name: 'Workouts without a warm-up, a cool-down or an area', measure: 'incompleteCount', appliesTo: hasNoCaution, max: 0 },
  { name: 'Exercises outside the chosen areas', measure: 'outsideAreasCount', appliesTo: hasNoCaution, max: 0 },
  { name: 'Main work in light workouts over the others', measure: 'lightRatio', appliesTo: hasNoCaution, max: 0.9 },
];

/** Returns the worst and the median value over the `programmes` that `target` applies to. */
export function evaluateTarget(target: Target, programmes: readonly ProgrammeMeasures[]) {
  const { measure, min = -Infinity, max = Infinity } = target;
  const values = programmes
    .filter(target.appliesTo)
    .map((programme) => programme[measure])
    .sort((first, second) => first - second);
  const worst = (target.min === undefined ? values.at(-1) : values[0]) ?? NaN;
  const median = values[Math.floor(values.length / 2)] ?? NaN;
  const value = target.isMedian ? median : worst;
  return { worst, median, isMet: value >= min && value <= max };
}
