/** Usage: npm run render -- [id ...]. Without ids, renders every motion whose inputs changed. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { loadModel } from './loadModel';
import { reportViolations } from './report';
import { selectMotions } from './selectMotions';
import { buildCollisionSegments } from '../check/collisions';
import { checkFrames } from '../check/poseCheck';
import type { Motion } from '../motion/motion';
import { buildTimeline, getPeakFrameIndex, solveAllFrames } from '../motion/timeline';
import { encodeStill, encodeVideo } from '../output/ffmpeg';
import { hashMotionInputs } from '../output/hashes';
import { getOutputPaths } from '../output/paths';
import { createShot } from '../render/shot';

const VIDEO_SIZE = { width: 960, height: 640 };

function isUpToDate(motion: Motion): boolean {
  const paths = getOutputPaths(motion.id);
  return (
    Object.values(paths).every((path) => existsSync(path)) &&
    readFileSync(paths.hash, 'utf8').trim() === hashMotionInputs(motion)
  );
}

const ids = process.argv.slice(2);
const motions = selectMotions(ids).filter((motion) => ids.length > 0 || !isUpToDate(motion));
const { rig, surface } = loadModel();
const segments = buildCollisionSegments(rig.figure);
for (const motion of motions) {
  const timeline = buildTimeline(rig, motion);
  const frames = solveAllFrames(timeline);
  const violations = checkFrames(rig, segments, frames);
  if (violations.length > 0) {
    reportViolations(motion.id, violations);
    continue;
  }

  const renderPose = createShot(rig, surface, timeline, motion.camera, VIDEO_SIZE);
  const imageByPose = new Map([...new Set(frames)].map((pose) => [pose, renderPose(pose.values)]));
  const images = frames.map((pose) => imageByPose.get(pose)!);
  const paths = getOutputPaths(motion.id);
  for (const path of Object.values(paths)) mkdirSync(dirname(path), { recursive: true });
  const videoBytes = await encodeVideo(images, paths.video);
  const stillBytes = await encodeStill(images[getPeakFrameIndex(motion, timeline)], paths.still);
  writeFileSync(paths.hash, `${hashMotionInputs(motion)}\n`);
  console.log(
    `${motion.id}: ${imageByPose.size} poses, video ${videoBytes} bytes, still ${stillBytes} bytes`,
  );
}
