/** Usage: npm run render -- [id ...]. Without ids, renders every motion whose inputs changed. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { loadModel } from './loadModel';
import { reportViolations } from './report';
import { selectMotions } from './selectMotions';
import { buildCollisionSegments } from '../check/collisions';
import { checkFrames } from '../check/poseCheck';
import { computeBodyBounds, writeBodyBounds } from '../generated/bodyBounds';
import { writeStillAssets } from '../generated/stillAssets';
import type { Loop } from '../motion/motion';
import { buildTimeline, getPeakFrameIndex, solveAllFrames } from '../motion/timeline';
import { encodeStill, encodeVideo } from '../output/ffmpeg';
import { hashMotionInputs } from '../output/hashes';
import { getHashPath, getMediaPaths } from '../output/paths';
import { THEME_NAMES } from '../render/palette';
import type { Frame } from '../render/poseRenderer';
import { createShot } from '../render/shot';

const VIDEO_SIZE = { width: 1200, height: 800 };

function isUpToDate(motion: Loop): boolean {
  const hashPath = getHashPath(motion.id);
  const mediaPaths = THEME_NAMES.flatMap((themeName) =>
    Object.values(getMediaPaths(motion.id, themeName)),
  );
  return (
    [hashPath, ...mediaPaths].every((path) => existsSync(path)) &&
    readFileSync(hashPath, 'utf8').trim() === hashMotionInputs(motion)
  );
}

async function writeMedia(id: string, frames: Frame[], peakIndex: number): Promise<void> {
  for (const [themeIndex, themeName] of THEME_NAMES.entries()) {
    const images = frames.map((frame) => frame.images[themeIndex]);
    const paths = getMediaPaths(id, themeName);
    const videoBytes = await encodeVideo(images, themeName, paths.video);
    const stillBytes = await encodeStill(images[peakIndex], themeName, paths.still);
    console.log(`${id}, ${themeName}: video ${videoBytes} bytes, still ${stillBytes} bytes`);
  }
}

const ids = process.argv.slice(2);
const motions = selectMotions(ids).filter((motion) => ids.length > 0 || !isUpToDate(motion));
const model = loadModel();
const segments = buildCollisionSegments(model.rig.figure);
for (const motion of motions) {
  const timeline = buildTimeline(model.rig, motion);
  const violations = checkFrames(model.rig, segments, solveAllFrames(timeline));
  if (violations.length > 0) {
    reportViolations(motion.id, violations);
    continue;
  }

  const renderFrame = createShot(model, motion, timeline, VIDEO_SIZE);
  const frames = Array.from({ length: timeline.frameCount }, (_, index) => renderFrame(index));
  await writeMedia(motion.id, frames, getPeakFrameIndex(motion, timeline));
  writeBodyBounds(motion.id, computeBodyBounds(frames));
  writeFileSync(getHashPath(motion.id), `${hashMotionInputs(motion)}\n`);
}
writeStillAssets();
