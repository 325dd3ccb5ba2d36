import type { Shortfall, ShortfallReason } from '@/engines/builder/shortfall';
import type { Exclusion } from '@/engines/exercises/exclusion';
import { formatList } from '@/text/format';
import { AREA_LABELS, CAUTION_LABELS } from '@/text/labels';
import { CAUTIONS, type Caution, type Exercise } from '@/types/catalog';

const SHORTFALL_TEXTS: Record<ShortfallReason, string> = {
  cautions: 'Only a few exercises suit what you go easy on, and we never put the others back.',
  hiddenExercises: 'Only a few exercises are left beside the ones you have hidden.',
  cautionsAndHiddenExercises:
    'Only a few exercises suit what you go easy on, and you have hidden some too.',
  fewExercises: 'Only a few exercises suit this area and effort. Another area would add more.',
  cappedSets: 'Some of these exercises felt too hard last time, so we have added no sets to them.',
  littleTime: 'Not every area fits in your time, so they take turns.',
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

/** Returns "Hidden", "Replaced by Clam" or "Swapped out for today", if one of them applies. */
export function formatRemoval({ removal, replacement }: Exclusion): string | undefined {
  if (removal === 'swappedForDay') return 'Swapped out for today';
  if (replacement) return `Replaced by ${replacement.name}`;
  return removal && 'Hidden';
}

/** Returns "Left out for your neck", and undefined when no chosen caution applies. */
export function formatCautionExclusion({ cautions }: Exclusion): string | undefined {
  if (cautions.length === 0) return undefined;
  return `Left out for your ${formatCautions(cautions).toLowerCase()}`;
}

function formatShortfallTitle({ isShorter, uncoveredAreas }: Shortfall): string {
  if (uncoveredAreas.length === 0) {
    return isShorter ? 'This workout is shorter' : 'This workout borrows from other areas';
  }
  const areas = formatList(uncoveredAreas.map((area) => AREA_LABELS[area])).toLowerCase();
  return isShorter
    ? `This workout is shorter, with nothing for your ${areas}`
    : `This workout has nothing for your ${areas}`;
}

export function formatShortfall(shortfall: Shortfall): { title: string; text: string } {
  const supportingText = shortfall.hasSupportingExercises
    ? ' Gentle exercises for other areas support them.'
    : '';
  return {
    title: formatShortfallTitle(shortfall),
    text: SHORTFALL_TEXTS[shortfall.reason] + supportingText,
  };
}
