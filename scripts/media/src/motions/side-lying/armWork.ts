import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import { SIDE_LYING_CONTACTS, SIDE_LYING_POSE, STACKED_FEET } from './basePoses';

const sideLyingArmRotation: Motion = {
  id: 'side-lying-arm-rotation',
  camera: { azimuth: -16, elevation: 15 },
  pose: mergePoses(SIDE_LYING_POSE, {
    shoulderL: { flex: 10, abduct: -3, rotate: -52 },
    elbowL: { flex: 84 },
    fingersL: { curl: 9 },
  }),
  contacts: { ...SIDE_LYING_CONTACTS, ...STACKED_FEET },
  keyframes: createOutAndBack({
    pose: { shoulderL: { flex: 6, rotate: 62 }, elbowL: { flex: 90 } },
  }),
};

const sideLyingTricepsPress: Motion = {
  id: 'side-lying-triceps-press',
  camera: { azimuth: -22, elevation: 15 },
  pose: mergePoses(SIDE_LYING_POSE, {
    thoracic: { side: -2, twist: -8 },
    neck: { side: -16 },
    scapulaR: { elevate: 0, protract: 16 },
    shoulderR: { flex: 44, abduct: -15, rotate: -118 },
    elbowR: { flex: 88, pronate: -30 },
    wristR: { flex: 30 },
    shoulderL: { flex: 68, abduct: -14, rotate: -72 },
    elbowL: { flex: 78, pronate: 24 },
    wristL: { flex: -60, deviate: -12 },
    fingersL: { curl: 0 },
  }),
  contacts: {
    ...STACKED_FEET,
    pelvis: 'pin',
    kneeR: 'pin',
    footR: 'rest',
    shoulderR: 'rest',
    handL: 'pin',
    handR: { on: 'trunk', along: 0.33, around: -50 },
  },
  keyframes: createOutAndBack({
    contacts: { shoulderR: 'free' },
    pose: {
      pelvis: { pitch: -94, roll: -85, side: 16 },
      lumbar: { side: 12, twist: -6 },
      thoracic: { side: 5, twist: -22 },
      neck: { side: 2 },
      shoulderL: { flex: 59, abduct: -34, rotate: -70 },
      scapulaL: { protract: 10 },
      elbowL: { flex: 26 },
      wristL: { deviate: 12 },
      hipR: { abduct: -5, rotate: 11 },
      hipL: { abduct: -6, rotate: -6 },
    },
  }),
};

const bookOpening: Motion = {
  id: 'book-opening',
  loopSeconds: 8,
  camera: { azimuth: -32, elevation: 19 },
  pose: mergePoses(SIDE_LYING_POSE, {
    scapulaL: { protract: 8 },
    shoulderL: { flex: 88, abduct: -16 },
    elbowL: { flex: 5 },
    hip: { flex: 68 },
  }),
  contacts: {
    ...SIDE_LYING_CONTACTS,
    ...STACKED_FEET,
    chest: 'free',
    elbowR: 'pin',
    handR: 'pivot',
  },
  keyframes: createOutAndBack({
    pose: {
      lumbar: { twist: 8, side: -3 },
      thoracic: { twist: 42, side: -5 },
      neck: { twist: 30, side: -22, flex: 6 },
      scapulaR: { protract: 4 },
      shoulderR: { flex: 170, abduct: 22, rotate: -48 },
      elbowR: { flex: 118 },
      scapulaL: { protract: -10 },
      shoulderL: { abduct: 110 },
    },
  }),
};

export const ARM_WORK: Motion[] = [sideLyingArmRotation, sideLyingTricepsPress, bookOpening];
