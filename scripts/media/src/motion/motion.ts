/** The authoring format. Angles are degrees from standing upright, arms down, palms facing the thighs. */

export const FRAME_RATE = 24;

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

/** A joint that a close-up or an indicator refers to. */
export type Landmark =
  | 'head'
  | 'chest'
  | 'waist'
  | 'pelvis'
  | `${'shoulder' | 'elbow' | 'hand' | 'knee' | 'foot' | 'toes'}${'L' | 'R'}`;

/** Centimetres. x: along the mat, to the right at azimuth 0. y: up. z: toward the camera at azimuth 0. */
export type Offset = [x: number, y: number, z: number];

/** Degrees. Azimuth 0 faces the long edge of the mat on her right; 180 the edge on her left. */
export interface Camera {
  azimuth: number;
  elevation: number;
  /** Shows only `width` centimetres around `at`; the rest of the body leaves the image at the sides. */
  closeUp?: { at: Landmark; width: number };
}

interface TimedIndicator {
  at: Landmark;
  /** The fractions of the loop between which it is visible. */
  during: [start: number, end: number];
}
/** Grows along a smooth `path` of offsets from where `at` is in the first keyframe. */
export interface Arrow extends TimedIndicator {
  path: Offset[];
}
/** A ring of `radius` centimetres around the working muscle; it follows `at`. */
export interface Marker extends TimedIndicator {
  offset: Offset;
  radius: number;
}

export interface Motion {
  /** The exercise id in the catalogue. */
  id: string;
  /** Only for a timed move. A counted move takes its length from the catalogue. */
  loopSeconds?: number;
  /** Fraction of the loop that the still image shows; default 0.5. */
  peakTime?: number;
  camera: Camera;
  /** Angles can be approximate: the solver makes the smallest correction that satisfies `contacts`. */
  pose: Pose;
  contacts: Contacts;
  /** An alternating move defines its left repetition only; all its times are fractions of that. */
  keyframes: Keyframe[];
  arrows?: Arrow[];
  markers?: Marker[];
}

/** A motion as its video shows it: with its length, and with both sides if it alternates. */
export type Loop = Required<Motion>;
