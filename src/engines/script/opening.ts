import { listUncoveredAreas } from '@/engines/exercises/traits';
import { roundToMinutes } from '@/engines/workout/durations';
import type { Area, Exercise } from '@/types/catalog';
import type { CoachPhrases } from '@/types/coaching';

import { createLine, listNumberTexts, type Line, type Speaker } from './line';
import type { TimelineRequest } from './request';

const MAX_NAMED_AREAS = 3;
const MIN_SPOKEN_MINUTES = 2;
const MAX_SPOKEN_MINUTES = 60;

/**
 * Returns ['for your belly,', 'your arms', 'and your back'] for three areas, and no text when one of
 * them is not among the areas of `exercises`.
 */
function listFocusTexts(
  phrases: CoachPhrases,
  areas: readonly Area[],
  exercises: readonly Exercise[],
): string[] {
  if (areas.length > MAX_NAMED_AREAS) return [phrases.wholeBody];
  // A shorter list could need a clip that the full workout's pre-fetch did not download.
  if (listUncoveredAreas(exercises, areas).length > 0) return [];
  return areas.map((area, index) => {
    if (index === 0) return phrases.firstAreas[area] + (areas.length > 2 ? ',' : '');
    return index === areas.length - 1 ? phrases.lastAreas[area] : phrases.middleAreas[area];
  });
}

/** Returns the first words of the track: its length, and in full coaching what it is for. */
export function listOpeningLines(
  speaker: Speaker,
  { mode, opening }: TimelineRequest,
  exercises: readonly Exercise[],
  durationSeconds: number,
): Line[] {
  const { phrases } = speaker.coach;
  if (mode === 'countsOnly') return [];
  if (opening.kind === 'resume') return [createLine(speaker, 'opening', phrases.resume)];

  const minutes = roundToMinutes(durationSeconds);
  if (minutes < MIN_SPOKEN_MINUTES || minutes > MAX_SPOKEN_MINUTES) return [];
  const lengthTexts = [...listNumberTexts(speaker, minutes), phrases.minutes];
  if (mode === 'brief') return [createLine(speaker, 'opening', ...lengthTexts)];
  if (opening.kind === 'challenge') {
    return [
      createLine(
        speaker,
        'opening',
        phrases.challengeDay,
        ...listNumberTexts(speaker, opening.dayNumber),
      ),
      createLine(speaker, 'opening', ...lengthTexts),
    ];
  }
  return [
    createLine(
      speaker,
      'opening',
      ...lengthTexts,
      ...listFocusTexts(phrases, opening.areas, exercises),
    ),
  ];
}
