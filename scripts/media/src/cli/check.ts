/** Usage: npm run check -- [id ...] */
import { loadModel } from './loadModel';
import { reportViolations } from './report';
import { selectMotions } from './selectMotions';
import { buildCollisionSegments } from '../check/collisions';
import { checkFrames } from '../check/poseCheck';
import { buildTimeline, solveAllFrames } from '../motion/timeline';

const motions = selectMotions(process.argv.slice(2));
const { rig } = loadModel();
const segments = buildCollisionSegments(rig.figure);
for (const motion of motions) {
  const frames = solveAllFrames(buildTimeline(rig, motion));
  reportViolations(motion.id, checkFrames(rig, segments, frames));
}
