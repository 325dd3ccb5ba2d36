/** Usage: npm run frames -- <id ...> [--output directory] [--camera azimuth,elevation] [--times 0,0.25,0.5] [--dark] */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { loadModel } from './loadModel';
import { reportViolations } from './report';
import { selectMotions } from './selectMotions';
import { buildCollisionSegments } from '../check/collisions';
import { describeCorrections } from '../check/corrections';
import { checkFrames } from '../check/poseCheck';
import { buildTimeline, getPeakFrameIndex } from '../motion/timeline';
import { encodeContactSheet } from '../output/ffmpeg';
import type { Image } from '../render/image';
import { THEME_NAMES } from '../render/palette';
import { createShot } from '../render/shot';

const CELL_SIZE = { width: 540, height: 360 };

function parseNumbers(text: string): number[] {
  const numbers = text.split(',').map(Number);
  if (numbers.some(Number.isNaN))
    throw new Error(`Expected comma-separated numbers, received "${text}"`);
  return numbers;
}

const { values: options, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string', default: 'out' },
    camera: { type: 'string' },
    times: { type: 'string' },
    dark: { type: 'boolean' },
  },
});
if (ids.length === 0) throw new Error('Expected at least one motion id');

const motions = selectMotions(ids);
const themeIndex = THEME_NAMES.indexOf(options.dark ? 'dark' : 'light');
const model = loadModel();
const { rig } = model;
const segments = buildCollisionSegments(rig.figure);
const cells: { image: Image; label: string }[] = [];
for (const motion of motions) {
  const timeline = buildTimeline(rig, motion);
  const { frameCount } = timeline;
  const peakIndex = getPeakFrameIndex(motion, timeline);
  const frameIndices = options.times
    ? parseNumbers(options.times).map((time) => Math.round(time * frameCount) % frameCount)
    : [0, 0.55, 1].map((fraction) => Math.round(fraction * (peakIndex || frameCount / 2)));
  const renderFrame = createShot(model, motion, timeline, CELL_SIZE);
  const poseByFrame = new Map(frameIndices.map((index) => [index, timeline.solveFrame(index)]));
  for (const index of frameIndices) {
    const label = `${motion.id} ${(index / frameCount).toFixed(2)}`;
    cells.push({ image: renderFrame(index).images[themeIndex], label });
  }
  if (options.camera) {
    const [azimuth, elevation = 15] = parseNumbers(options.camera);
    const renderSecondAngle = createShot(
      model,
      { ...motion, camera: { azimuth, elevation } },
      timeline,
      CELL_SIZE,
    );
    const image = renderSecondAngle(peakIndex).images[themeIndex];
    cells.push({ image, label: `${motion.id} peak from azimuth ${azimuth}` });
  }
  const shownFrames = Array.from({ length: frameCount }, (_, index) => poseByFrame.get(index));
  reportViolations(
    motion.id,
    checkFrames(rig, segments, shownFrames),
    describeCorrections(motion, timeline),
  );
}

mkdirSync(options.output, { recursive: true });
const outputPath = join(options.output, `${ids[0]}.png`);
await encodeContactSheet(cells, cells.length / motions.length, outputPath);
console.log(outputPath);
