import type { Phase } from '@/types/programme';
import type { PlanEffort, WorkoutFocus, WorkoutName } from '@/types/workoutName';

export const PHASE_LABELS: Record<Phase, string> = {
  foundations: 'Foundations',
  build: 'Build',
  flow: 'Flow',
};

/** Every name appears once, so that consecutive workouts never share one. */
const WORKOUT_NAMES: Record<WorkoutFocus, Record<PlanEffort, [string, string, string]>> = {
  belly: {
    light: ['Quiet centre', 'Gentle core', 'Easy centre'],
    normal: ['Steady centre', 'Deep core', 'Core control'],
    strong: ['Strong centre', 'Powerhouse', 'Core in flow'],
  },
  glutes: {
    light: ['Easy hips', 'Gentle glutes', 'Soft lift'],
    normal: ['Steady hips', 'Lift and lower', 'Glute control'],
    strong: ['Strong hips', 'Hip power', 'Hips in flow'],
  },
  thighs: {
    light: ['Easy legs', 'Gentle thighs', 'Light legs'],
    normal: ['Long legs', 'Legs in line', 'Leg control'],
    strong: ['Strong legs', 'Thigh power', 'Legs in flow'],
  },
  arms: {
    light: ['Light arms', 'Soft shoulders', 'Gentle reach'],
    normal: ['Steady arms', 'Long arms', 'Arm control'],
    strong: ['Strong arms', 'Upper-body power', 'Arms in flow'],
  },
  back: {
    light: ['Easy spine', 'Gentle back', 'Soft and long'],
    normal: ['Steady back', 'Long spine', 'Supported back'],
    strong: ['Strong back', 'Long and strong', 'Spine in flow'],
  },
  posture: {
    light: ['Gently tall', 'Easy and open', 'Light and lifted'],
    normal: ['Stand tall', 'Open and upright', 'Well aligned'],
    strong: ['Tall and strong', 'Poise and power', 'Lifted flow'],
  },
  wholeBody: {
    light: ['Easy does it', 'Gentle all over', 'Quiet flow'],
    normal: ['Head to toe', 'In balance', 'Steady all over'],
    strong: ['Strong all over', 'Full flow', 'All together'],
  },
};

export function formatWorkoutName({ focus, effort, variantIndex }: WorkoutName): string {
  const names = WORKOUT_NAMES[focus][effort];
  return names[variantIndex] ?? names[0];
}
