import { fileURLToPath } from 'node:url';

import { listSlots, type Slot } from './slots';
import exercisesJson from '../../../../src/catalog/exercises.json';
import { voiceCueTexts } from '../../../../src/catalog/voiceCues';
import type { Exercise } from '../../../../src/types/catalog';

export interface Clip {
  /** A generic cue id such as `next-up`, or `<exercise id>.name` or `<exercise id>.cue`. */
  id: string;
  kind: 'generic' | 'name' | 'cue';
  text: string;
  filePath: string;
}

const REPOSITORY_URL = new URL('../../../../', import.meta.url);
const exercises = exercisesJson as Exercise[];

function createClip(id: string, kind: Clip['kind'], text: string): Clip {
  const directory = kind === 'generic' ? 'assets/voice' : 'server/media';
  const filePath = fileURLToPath(new URL(`${directory}/${id}.wav`, REPOSITORY_URL));
  return { id, kind, text, filePath };
}

export const clips: Clip[] = [
  ...Object.entries(voiceCueTexts).map(([id, text]) => createClip(id, 'generic', text)),
  ...exercises.flatMap(({ id, name, cueText }) => [
    createClip(`${id}.name`, 'name', name),
    createClip(`${id}.cue`, 'cue', cueText),
  ]),
];

export const slots: Slot[] = listSlots(Object.keys(voiceCueTexts), exercises);

export function getClip(clipId: string): Clip {
  const clip = clips.find(({ id }) => id === clipId);
  if (clip === undefined) {
    throw new Error(
      `clip id must be a key of voiceCues.json, <exercise id>.name or <exercise id>.cue, received "${clipId}"`,
    );
  }
  return clip;
}
