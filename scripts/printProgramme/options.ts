import { parseArgs } from 'node:util';

import { countProgrammeWorkouts } from '@/engines/programme/position';
import { AREAS, CAUTIONS, type Caution } from '@/types/catalog';
import {
  GOALS,
  LEVELS,
  SESSION_MINUTES_OPTIONS,
  SESSIONS_PER_WEEK_OPTIONS,
  type PlanAnswers,
} from '@/types/profile';
import { RATINGS, type Rating } from '@/types/workout';

/** Its message is one line that names the option. */
export class OptionError extends Error {}

export interface PrintOptions {
  answers: PlanAnswers;
  cautions: Caution[];
  /** Given after every workout. Undefined skips the question. */
  rating?: Rating;
  /** The number, from 1, of the workout whose spoken script is printed. */
  scriptNumber?: number;
  isJson: boolean;
}

const OPTION_TYPES = {
  goal: { type: 'string' },
  areas: { type: 'string' },
  level: { type: 'string' },
  'per-week': { type: 'string' },
  minutes: { type: 'string' },
  rating: { type: 'string' },
  cautions: { type: 'string' },
  script: { type: 'string' },
  json: { type: 'boolean' },
} as const;

function parseChoice<Choice extends string | number>(
  name: string,
  text: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(
    (other) => String(other).toLowerCase() === text?.trim().toLowerCase(),
  );
  if (choice !== undefined) return choice;
  const received = text === undefined ? 'nothing' : JSON.stringify(text);
  throw new OptionError(`--${name} must be one of ${choices.join(', ')}; received ${received}`);
}

/** Returns the comma-separated choices once each, in the order of `choices`, as the app has them. */
function parseChoices<Choice extends string>(
  name: string,
  text: string | undefined,
  choices: readonly Choice[],
): Choice[] {
  const parts = text?.split(',') ?? [undefined];
  const chosen = parts.map((part) => parseChoice(name, part, choices));
  return choices.filter((choice) => chosen.includes(choice));
}

function parseScriptNumber(text: string, answers: PlanAnswers): number {
  const workoutCount = countProgrammeWorkouts(answers);
  const scriptNumber = Number(text);
  if (Number.isInteger(scriptNumber) && scriptNumber >= 1 && scriptNumber <= workoutCount) {
    return scriptNumber;
  }
  throw new OptionError(`--script must be 1-${workoutCount}; received ${JSON.stringify(text)}`);
}

function readValues(
  args: string[],
): ReturnType<typeof parseArgs<{ options: typeof OPTION_TYPES }>>['values'] {
  try {
    return parseArgs({ args, options: OPTION_TYPES }).values;
  } catch (error) {
    throw new OptionError((error as Error).message.split('\n')[0]);
  }
}

export function parseOptions(args: string[]): PrintOptions {
  const values = readValues(args);
  const answers = {
    goal: parseChoice('goal', values.goal, GOALS),
    areas: parseChoices('areas', values.areas, AREAS),
    level: parseChoice('level', values.level, LEVELS),
    sessionsPerWeek: parseChoice('per-week', values['per-week'], SESSIONS_PER_WEEK_OPTIONS),
    sessionMinutes: parseChoice('minutes', values.minutes, SESSION_MINUTES_OPTIONS),
  };
  const rating = parseChoice('rating', values.rating, [...RATINGS, 'none'] as const);
  return {
    answers,
    cautions: values.cautions ? parseChoices('cautions', values.cautions, CAUTIONS) : [],
    rating: rating === 'none' ? undefined : rating,
    scriptNumber:
      values.script === undefined ? undefined : parseScriptNumber(values.script, answers),
    isJson: values.json ?? false,
  };
}
