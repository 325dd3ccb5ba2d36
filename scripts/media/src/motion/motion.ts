/** The authoring format. Angles are degrees from standing upright, arms down, palms facing the thighs. */

export const FRAME_RATE = 24;
/** The loop length of every move that is counted in repetitions. */
export const REPETITION_SECONDS = 3;

export const AXIAL_JOINTS = {
  /** pitch: 90 prone, -90 supine. roll: about the spine, toward her left. side: lean toward her left. */
  pelvis: ['pitch', 'roll', 'side', 'yaw'],
  /** flex: forward. side and twist: toward her left. */
  lumbar: ['flex', 'side', 'twist'],
  thoracic: ['flex', 'side', 'twist'],
  /** Additional flexion between the shoulder blades. */
  upperThoracic: ['flex'],
  neck: ['flex', 'side', 'twist'],
  /** A nod of the skull alone. */
  head: ['flex'],
  /** Expansion of the ribs and abdomen: 0 exhaled, 1 a full breath. */
  breath: ['inhale'],
} as const;

/** `hip` sets both sides; `hipL` or `hipR` overrides one. rotate: external rotation. */
export const PAIRED_JOINTS = {
  scapula: ['elevate', 'protract'],
  shoulder: ['flex', 'abduct', 'rotate'],
  elbow: ['flex', 'pronate'],
  wrist: ['flex', 'deviate'],
  fingers: ['curl'],
  hip: ['flex', 'abduct', 'rotate'],
  knee: ['flex'],
  ankle: ['point', 'invert'],
  toes: ['curl'],
} as const;

type Suffix = '' | 'L' | 'R';
type Angles<Names extends readonly string[]> = Partial<Record<Names[number], number>>;

export type Pose = {
  [Joint in keyof typeof AXIAL_JOINTS]?: Angles<(typeof AXIAL_JOINTS)[Joint]>;
} & {
  [Joint in keyof typeof PAIRED_JOINTS as `${Joint}${Suffix}`]?: Angles<
    (typeof PAIRED_JOINTS)[Joint]
  >;
};

/**
 * rest:  touches the mat and may slide.
 * pin:   touches the mat and does not slide; a pinned hand or foot is also flat.
 * pivot: touches the mat and does not slide, but a hand or foot may tilt.
 * fixed: keeps its position, at any height.
 * free:  is only kept from penetrating the mat (default).
 */
export type ContactMode = 'rest' | 'pin' | 'pivot' | 'fixed' | 'free';

export type Segment = 'head' | 'trunk' | `${'upperArm' | 'forearm' | 'thigh' | 'shin'}${'L' | 'R'}`;

/** A point on the skin that a palm, or an ankle, stays on. */
export interface BodyTarget {
  on: Segment;
  /** 0 to 1. Limb: from the joint nearer the trunk. Trunk: hip joints to neck. Head: jaw to crown. */
  along: number;
  /** Degrees: 0 front, 180 back, 90 the side of the touching limb (her left for `handL`), -90 the other. */
  around: number;
  /** Finger direction in degrees: 0 toward greater `along`, 90 toward greater `around`. Default: unconstrained. */
  fingers?: number;
  /** Additional distance from the skin in centimetres. */
  gap?: number;
}

export type Contact = ContactMode | BodyTarget;
type MatRegion =
  'head' | 'chest' | 'waist' | 'pelvis' | `${'shoulder' | 'elbow' | 'knee' | 'toes'}${Suffix}`;
export type Contacts = Partial<
  Record<MatRegion, ContactMode> & Record<`${'hand' | 'foot'}${Suffix}`, Contact>
>;

export interface Keyframe {
  /** Arrival time as a fraction of the loop. The first is 0; the last keyframe returns to the first. */
  time: number;
  /** Fraction of the loop to stay in this pose. */
  hold?: number;
  /** Keeps the velocity through this keyframe; by default the motion eases to a stop. */
  passThrough?: boolean;
  /** Overrides of `Motion.pose` and `Motion.contacts`. */
  pose?: Pose;
  contacts?: Contacts;
}

/** Degrees. Azimuth 0 faces the long edge of the mat on her right; 180 the edge on her left. */
export interface CameraAngle {
  azimuth: number;
  elevation: number;
}

export interface Motion {
  /** The exercise id in the catalogue. */
  id: string;
  loopSeconds: number;
  /** Fraction of the loop that the still image shows; default 0.5. */
  peakTime?: number;
  camera: CameraAngle;
  /** Angles can be approximate: the solver makes the smallest correction that satisfies `contacts`. */
  pose: Pose;
  contacts: Contacts;
  keyframes: Keyframe[];
}
