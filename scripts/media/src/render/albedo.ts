/** Surface colour. Garment edges, hair strands and facial features are drawn from the bind-pose position. */
import { Color, MathUtils, Vector3 } from 'three';

import { FIGURE_COLORS, type Palette } from './palette';
import type { Fragment } from './surface';
import { type Landmarks, PART } from '../figure/figure';
import { BUN_DISTANCE, BUN_TILT } from '../figure/hair';
import { clamp, smoothstep } from '../geometry/scalar';

/** Half the width in metres over which painted edges are antialiased. */
const EDGE_SOFTNESS = 0.0012;
const EYELID = new Color(0.66, 0.52, 0.5).multiply(FIGURE_COLORS.SKIN);
const BROW = new Color(2.4, 1.9, 1.4).multiply(FIGURE_COLORS.FACIAL_HAIR);
const SCLERA = new Color(0.8, 0.72, 0.68);
const IRIS = FIGURE_COLORS.IRIS.clone().multiplyScalar(1.6);
const PUPIL = FIGURE_COLORS.IRIS.clone().multiplyScalar(0.2);
const HEM_TINT = new Color(0.76, 0.66, 0.7);
const HEM_SHADOW_TINT = new Color(0.8, 0.66, 0.68);
const HAIRLINE_TINT = new Color(0.8, 0.7, 0.66);

export interface Material {
  albedo: Color;
  /** Coverage of the fragment, 0 to 1. */
  fabric: number;
  hair: number;
  face: number;
}

const layerColor = new Color();
const facePosition = new Vector3();

function computeCoverage(signedDistance: number): number {
  return smoothstep(-EDGE_SOFTNESS, EDGE_SOFTNESS, signedDistance);
}

function computeLine(offset: number, halfWidth: number): number {
  return computeCoverage(halfWidth - Math.abs(offset));
}

function computeFalloff(x: number, y: number): number {
  return Math.exp(-x * x - y * y);
}

function applyTint(color: Color, tint: Color, strength: number): void {
  color.r *= 1 + (tint.r - 1) * strength;
  color.g *= 1 + (tint.g - 1) * strength;
  color.b *= 1 + (tint.b - 1) * strength;
}

/** Returns a strand pattern in about [-1, 1]; strands converge on the bun and spiral around it. */
function computeStrands({ bindPosition, part }: Fragment, { skull }: Landmarks): number {
  const isBun = part === PART.bun;
  const up = bindPosition.y - skull[1];
  const forward = bindPosition.z - skull[2];
  const tiltedY = Math.cos(BUN_TILT) * up - Math.sin(BUN_TILT) * forward;
  const x = bindPosition.x;
  const y = isBun ? (tiltedY - BUN_DISTANCE) / 0.8 : tiltedY;
  const z = Math.sin(BUN_TILT) * up + Math.cos(BUN_TILT) * forward;
  const polar = Math.atan2(Math.sqrt(x * x + z * z), y);
  const azimuth = Math.atan2(x, z);
  const parting = z > 0 ? 0.16 * polar * polar * Math.sin(2 * azimuth) : 0;
  const angle = isBun ? azimuth + 1.5 * polar : 3 * (azimuth - parting);
  return (
    0.45 * Math.sin(7 * angle + 1.6 * Math.sin(3 * angle) + polar) +
    0.3 * Math.sin(17 * angle + 2 * Math.sin(5 * angle + 2 * polar))
  );
}

/** `x` and `y` are relative to the eye's centre and mirrored to the left side. */
function paintFace(color: Color, { x, y }: Vector3, lipMask: number): Color {
  color.lerp(FIGURE_COLORS.BLUSH, 0.5 * computeFalloff((x - 0.014) / 0.021, (y + 0.031) / 0.017));
  color.lerp(FIGURE_COLORS.LIPS, 0.9 * smoothstep(0.15, 0.8, lipMask));
  color.lerp(EYELID, 0.6 * computeFalloff((x - 0.005) / 0.015, (y - 0.006) / 0.006));
  const t = (x + 0.018) / 0.046;
  const browHeight = 0.0185 + 0.0055 * Math.sin(Math.PI * clamp(t, 0, 1) ** 1.3) - 0.002 * t;
  const brow = computeLine(y - browHeight, MathUtils.lerp(0.0033, 0.001, t * t));
  return color.lerp(BROW, 0.95 * brow * smoothstep(-0.05, 0.2, t) * smoothstep(1.02, 0.88, t));
}

function paintEye(color: Color, { x, y }: Vector3): void {
  const radius = Math.hypot(x - 0.0003, y);
  color.lerpColors(SCLERA, IRIS, computeCoverage(0.0072 - radius));
  color.lerp(PUPIL, computeCoverage(0.003 - radius));
  color.multiplyScalar(1 - 0.65 * smoothstep(0.001, 0.005, y));
}

function paintGarments(
  color: Color,
  { garmentDistance, waistHeight }: Fragment,
  palette: Palette,
): Color {
  color.lerpColors(palette.LEGGINGS, FIGURE_COLORS.TOP, computeCoverage(waistHeight));
  applyTint(color, HEM_TINT, computeCoverage(0.007 - garmentDistance));
  return color.multiplyScalar(
    (1 - 0.14 * computeLine(waistHeight + 0.028, 0.028)) *
      (1 - 0.25 * computeLine(waistHeight + 0.056, 0.0009)) *
      (1 - 0.25 * computeLine(waistHeight - 0.001, 0.0016)),
  );
}

function paintHair(
  material: Material,
  fragment: Fragment,
  landmarks: Landmarks,
  highlight: number,
  palette: Palette,
): void {
  const strands = computeStrands(fragment, landmarks);
  material.hair =
    fragment.part === PART.bun
      ? 1
      : smoothstep(-0.003, 0.004, fragment.hairDistance + 0.002 * strands);
  applyTint(material.albedo, HAIRLINE_TINT, smoothstep(-0.012, 0.002, fragment.hairDistance));
  const sheen = highlight ** 7 * (0.55 + 0.45 * strands);
  layerColor.copy(palette.HAIR).multiplyScalar(1 + 0.42 * strands);
  material.albedo.lerp(layerColor.lerp(palette.HAIR_HIGHLIGHT, 0.75 * sheen), material.hair);
}

/** Writes the material at `fragment` to `material`. `highlight` is the cosine to the half vector. */
export function paintMaterial(
  material: Material,
  fragment: Fragment,
  landmarks: Landmarks,
  highlight: number,
  palette: Palette,
): void {
  const { albedo } = material;
  const { bindPosition, part } = fragment;
  const { eye } = landmarks;
  facePosition.set(
    Math.abs(bindPosition.x) - eye[0],
    bindPosition.y - eye[1],
    bindPosition.z - eye[2],
  );
  material.face =
    smoothstep(-0.13, -0.09, facePosition.y) * smoothstep(-0.05, -0.02, facePosition.z);
  material.fabric = computeCoverage(fragment.garmentDistance);
  material.hair = 0;

  albedo.copy(FIGURE_COLORS.SKIN);
  if (material.face > 0)
    albedo.lerp(paintFace(layerColor.copy(albedo), facePosition, fragment.lipMask), material.face);
  applyTint(albedo, HEM_SHADOW_TINT, smoothstep(-0.004, 0, fragment.garmentDistance));
  if (material.fabric > 0)
    albedo.lerp(paintGarments(layerColor, fragment, palette), material.fabric);
  if (fragment.hairDistance > -0.02 || part === PART.bun)
    paintHair(material, fragment, landmarks, highlight, palette);
  if (part === PART.eye) paintEye(albedo, facePosition);
  if (part === PART.eyelash) albedo.copy(FIGURE_COLORS.FACIAL_HAIR).multiplyScalar(0.35);
}
