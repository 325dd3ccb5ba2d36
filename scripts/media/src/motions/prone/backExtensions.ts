import type { Motion } from '../../motion/motion';
import {
  BREATH_SECONDS,
  OUTWARD_PHASE,
  createBreathingHold,
  createOutAndBack,
  createUpArrow,
  mergePoses,
} from '../authoring';
import {
  CHEST_LIFTED_CONTACTS,
  PRONE_CONTACTS,
  PRONE_POSE,
  SPHINX_CONTACTS,
  SPHINX_POSE,
} from './basePoses';

const babySwan: Motion = {
  id: 'baby-swan',
  camera: { azimuth: 30, elevation: 13 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 30, abduct: 50, rotate: 42 },
    elbow: { flex: 140, pronate: 27 },
    wrist: { deviate: -16 },
  }),
  contacts: { ...PRONE_CONTACTS, elbow: 'rest', hand: 'pin' },
  keyframes: createOutAndBack({
    contacts: CHEST_LIFTED_CONTACTS,
    pose: {
      lumbar: { flex: 4 },
      thoracic: { flex: -8 },
      head: { flex: 2 },
      upperThoracic: { flex: -8 },
      neck: { flex: -2 },
      shoulder: { flex: 23, abduct: 34, rotate: 20 },
      elbow: { flex: 125, pronate: 51 },
      wrist: { deviate: -6 },
    },
  }),
  arrows: [createUpArrow('chest', [-8, 22, 0])],
};

const dart: Motion = {
  id: 'dart',
  camera: { azimuth: 24, elevation: 13 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 8, abduct: 13 },
    elbow: { flex: 4 },
    fingers: { curl: 4 },
    hip: { abduct: -3 },
  }),
  contacts: { ...PRONE_CONTACTS, hand: 'rest' },
  keyframes: createOutAndBack({
    contacts: { ...CHEST_LIFTED_CONTACTS, hand: 'free' },
    pose: {
      lumbar: { flex: 3 },
      thoracic: { flex: -8 },
      head: { flex: 8 },
      upperThoracic: { flex: -4 },
      neck: { flex: 5 },
      scapula: { protract: -10, elevate: -4 },
      shoulder: { flex: -24, abduct: 10 },
      elbow: { flex: 0 },
    },
  }),
  arrows: [
    createUpArrow('chest', [-4, 22, 0]),
    {
      at: 'pelvis',
      path: [
        [8, 28, 0],
        [-16, 28, 0],
      ],
      during: OUTWARD_PHASE,
    },
  ],
};

const swanPress: Motion = {
  id: 'swan-press',
  camera: { azimuth: 22, elevation: 11 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 0, abduct: 17, rotate: 27 },
    elbow: { flex: 149, pronate: 60 },
    wrist: { flex: -26 },
    hip: { abduct: 1 },
  }),
  contacts: { ...PRONE_CONTACTS, hand: 'pin' },
  keyframes: createOutAndBack({
    contacts: CHEST_LIFTED_CONTACTS,
    pose: {
      pelvis: { pitch: 66 },
      lumbar: { flex: -5 },
      thoracic: { flex: -14 },
      head: { flex: 2 },
      upperThoracic: { flex: -8 },
      neck: { flex: -2 },
      scapula: { elevate: -5, protract: -4 },
      shoulder: { flex: 6, abduct: 11, rotate: 4 },
      elbow: { flex: 80, pronate: 76 },
      wrist: { flex: -36 },
      hip: { flex: -22 },
    },
  }),
};

const sphinxStretch: Motion = {
  id: 'sphinx-stretch',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 26, elevation: 12 },
  pose: SPHINX_POSE,
  contacts: SPHINX_CONTACTS,
  keyframes: createBreathingHold({ upperThoracic: { flex: -11 } }),
};

export const BACK_EXTENSIONS: Motion[] = [babySwan, dart, swanPress, sphinxStretch];
