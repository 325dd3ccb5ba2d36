import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalog } from '@/catalog/catalog';
import { voiceAssets } from '@/catalog/voiceAssets';
import { voiceCueTexts } from '@/catalog/voiceCues';

import { findSlotOverruns, listSlots } from '../../../scripts/media/src/voice/slots';

const BUNDLED_DIRECTORY = join(__dirname, '../../../assets/voice');
const MEDIA_DIRECTORY = join(__dirname, '../../../server/media');
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SECOND = 32_000;

const cueIds = Object.keys(voiceCueTexts);
const bundledFileNames = cueIds.map((cueId) => `${cueId}.wav`);
const audioKeys = catalog.exercises.flatMap(({ nameAudioKey, cueAudioKey }) => [
  nameAudioKey,
  cueAudioKey,
]);

function readClip(fileName) {
  const directory = bundledFileNames.includes(fileName) ? BUNDLED_DIRECTORY : MEDIA_DIRECTORY;
  return readFileSync(join(directory, fileName));
}

function getClipSeconds(clipId) {
  return (readClip(`${clipId}.wav`).length - WAV_HEADER_BYTES) / BYTES_PER_SECOND;
}

function listWavFiles(directory) {
  return readdirSync(directory).filter((fileName) => fileName.endsWith('.wav'));
}

test('assets/voice holds exactly the clips of voiceCues.json', () => {
  expect(new Set(listWavFiles(BUNDLED_DIRECTORY))).toEqual(new Set(bundledFileNames));
});

test('server/media holds exactly the audio keys of the exercises', () => {
  expect(new Set(listWavFiles(MEDIA_DIRECTORY))).toEqual(new Set(audioKeys));
});

test('voiceAssets has an entry for every cue', () => {
  expect(Object.keys(voiceAssets)).toEqual(cueIds);
});

test('the bundled clips total at most 1.2 MB', () => {
  const totalBytes = bundledFileNames.reduce((sum, fileName) => sum + readClip(fileName).length, 0);
  expect(totalBytes).toBeLessThanOrEqual(1_200_000);
});

test('every clip sequence fits its slot', () => {
  expect(findSlotOverruns(listSlots(cueIds, catalog.exercises), getClipSeconds)).toEqual([]);
});

test.each([...bundledFileNames, ...audioKeys])(
  '%s is mono 16-bit PCM at 16 kHz with a 44-byte header',
  (fileName) => {
    const clip = readClip(fileName);
    expect({
      chunkIds: [0, 8, 12, 36].map((offset) => clip.toString('ascii', offset, offset + 4)),
      formatTag: clip.readUInt16LE(20),
      channelCount: clip.readUInt16LE(22),
      sampleRate: clip.readUInt32LE(24),
      bitsPerSample: clip.readUInt16LE(34),
      dataBytes: clip.readUInt32LE(40),
    }).toEqual({
      chunkIds: ['RIFF', 'WAVE', 'fmt ', 'data'],
      formatTag: 1,
      channelCount: 1,
      sampleRate: 16_000,
      bitsPerSample: 16,
      dataBytes: clip.length - WAV_HEADER_BYTES,
    });
  },
);
