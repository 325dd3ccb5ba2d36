import { expect, test } from 'vitest';

import { listUnusedFiles } from './catalogFiles';
import { clips, getClip, removeDuplicates } from './clips';
import { findStaleClips } from './textHashes';

test('every text has a committed clip that speaks it, in each voice', () => {
  expect(findStaleClips(clips).map(({ key }) => key)).toEqual([]);
});

test('every committed clip has a text', () => {
  expect(listUnusedFiles()).toEqual([]);
});

test('a clip whose text changed is stale', () => {
  const editedClip = { ...getClip('bridge.cue.mp3'), text: 'Lie down.' };

  expect(findStaleClips([editedClip])).toEqual([editedClip]);
});

test('two texts with the same words and different punctuation are refused', () => {
  const phrase = { id: 'in-and-lower', kind: 'other', text: 'In, and lower.' };

  expect(() => removeDuplicates([phrase, { ...phrase, text: 'In and lower.' }])).toThrow(
    'in-and-lower',
  );
});
