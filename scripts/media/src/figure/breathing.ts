import { type Figure, getPoint } from './figure';
import { smoothstep } from '../geometry/scalar';

/** Expansion at a full breath as a fraction of the trunk's size; exaggerated to read on a phone. */
const LATERAL_EXPANSION = 0.11;
const FORWARD_EXPANSION = 0.12;

/** Returns each vertex's displacement at a full breath. The back stays still, as it may be on the mat. */
export function computeInhaleOffsets({
  positions,
  influences,
  bones,
  landmarks,
}: Figure): number[] {
  const { hip, waist, shoulder } = landmarks;
  return influences.flatMap((vertexInfluences, vertex) => {
    const [x, y, z] = getPoint(positions, vertex);
    const trunkWeight = vertexInfluences
      .filter(({ boneIndex }) => /^(pelvis|spine|clavicle|scapula)/.test(bones[boneIndex].name))
      .reduce((sum, { weight }) => sum + weight, 0);
    const strength =
      trunkWeight *
      smoothstep(hip[1], waist[1] + 0.06, y) *
      smoothstep(shoulder[1] + 0.05, shoulder[1] - 0.16, y);
    const depth = Math.max(0, z - waist[2] + 0.03);
    return [strength * LATERAL_EXPANSION * x, 0, strength * FORWARD_EXPANSION * depth];
  });
}
