import type { Caution } from '@/types/catalog';

export const CAUTION_DESCRIPTIONS: Record<Caution, string> = {
  neck: 'Less lifting of your head',
  wrists: 'No weight on your hands',
  lowerBack: 'No rolling, deep arching or long-leg work',
  knees: 'No kneeling or deep knee bends',
  shoulders: 'No planks or overhead reaching',
  bones: 'Low bone density: less curling and twisting',
};
