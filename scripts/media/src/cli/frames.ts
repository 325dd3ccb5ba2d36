/** Usage: npm run frames -- <id ...> [--output directory] [--camera azimuth,elevation] [--times 0,0.25,0.5] */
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
  },
});
if (ids.length === 0) throw new Error('Expected at least one motion id');

const motions = selectMotions(ids);
const { rig, surface } = loadModel();
const segments = buildCollisionSegments(rig.figure);
const cells: { image: Image; label: string }[] = [];
for (const motion of motions) {
  const timeline = buildTimeline(rig, motion);
  const { frameCount } = timeline;
  const peakIndex = getPeakFrameIndex(motion, timeline);
  const frameIndices = options.times
    ? parseNumbers(options.times).map((time) => Math.round(time * frameCount) % frameCount)
    : [0, 0.55, 1].map((fraction) => Math.round(fraction * (peakIndex || frameCount / 2)));
  const renderPose = createShot(rig, surface, timeline, motion.camera, CELL_SIZE);
  const poseByFrame = new Map(frameIndices.map((index) => [index, timeline.solveFrame(index)]));
  for (const index of frameIndices) {
    const label = `${motion.id} ${(index / frameCount).toFixed(2)}`;
    cells.push({ image: renderPose(timeline.solveFrame(index).values), label });
  }
  if (options.camera) {
    const [azimuth, elevation = 15] = parseNumbers(options.camera);
    const renderSecondAngle = createShot(rig, surface, timeline, { azimuth, elevation }, CELL_SIZE);
    const image = renderSecondAngle(timeline.solveFrame(peakIndex).values);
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
