import { formatList } from '@/engines/text/format';
import { AREA_LABELS, CAUTION_LABELS } from '@/engines/text/labels';
import { CAUTIONS, type Caution, type Exercise } from '@/types/catalog';

import type { Exclusion } from './exclusion';
import type { Shortfall, ShortfallReason } from './shortfall';

const SHORTFALL_TEXTS: Record<ShortfallReason, string> = {
  cautions: 'Only a few exercises suit what you go easy on, and we never put the others back.',
  hiddenExercises: 'Only a few exercises are left beside the ones you have hidden.',
  cautionsAndHiddenExercises:
    'Only a few exercises suit what you go easy on, and you have hidden some too.',
  higherAmounts: 'Your amounts have grown, so fewer exercises and sets fit in your time.',
  lowerAmounts: 'These exercises take less time than planned. It grows as your amounts go up.',
};

/** Returns "Neck, wrists and knees", in the picker's order. */
export function formatCautions(cautions: readonly Caution[]): string {
  const ordered = CAUTIONS.filter((caution) => cautions.includes(caution));
  return formatList(ordered.map((caution) => CAUTION_LABELS[caution]));
}

/** Returns "Glutes · Thighs", with the area that the exercise works most first. */
export function formatExerciseAreas(exercise: Exercise): string {
  return exercise.areas.map((area) => AREA_LABELS[area]).join(' · ');
}

/** Returns "Hidden" or "Replaced by Clam", and undefined when the exercise is neither. */
export function formatRemoval({ isRestorable, replacement }: Exclusion): string | undefined {
  if (replacement) return `Replaced by ${replacement.name}`;
  return isRestorable ? 'Hidden' : undefined;
}

/** Returns "Left out for your neck", and undefined when no chosen caution applies. */
export function formatCautionExclusion({ cautions }: Exclusion): string | undefined {
  if (cautions.length === 0) return undefined;
  return `Left out for your ${formatCautions(cautions).toLowerCase()}`;
}

export function formatShortfall({ reason, isShorter, uncoveredAreas }: Shortfall): {
  title: string;
  text: string;
} {
  const text = SHORTFALL_TEXTS[reason];
  if (uncoveredAreas.length === 0) return { title: 'This workout is shorter', text };
  const areas = formatList(uncoveredAreas.map((area) => AREA_LABELS[area])).toLowerCase();
  const title = isShorter
    ? `This workout is shorter, with nothing for your ${areas}`
    : `This workout has nothing for your ${areas}`;
  return { title, text };
}
