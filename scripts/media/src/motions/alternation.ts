/** Turns one repetition on the left side into left, then right. */
import type { Arrow, Contacts, Keyframe, Loop, Marker, Offset, Pose } from '../motion/motion';

/** The angles of the pelvis and spine that are positive toward her left. */
const LATERAL_ANGLES = ['side', 'twist', 'roll', 'yaw'];
const RIGHT_SIDE_START = 0.5;

function swapSide<Name extends string>(name: Name): Name {
  return name.replace(/[LR]$/, (side) => (side === 'L' ? 'R' : 'L')) as Name;
}

function mirrorAngles(angles: Record<string, number>): Record<string, number> {
  return Object.fromEntries(
    Object.entries(angles).map(([angle, degrees]) => [
      angle,
      LATERAL_ANGLES.includes(angle) ? -degrees : degrees,
    ]),
  );
}

export function mirrorPose(pose: Pose): Pose {
  return Object.fromEntries(
    Object.entries(pose).map(([joint, angles]) => [swapSide(joint), mirrorAngles(angles)]),
  );
}

function mirrorContacts(contacts: Contacts): Contacts {
  return Object.fromEntries(
    Object.entries(contacts).map(([region, contact]) => [
      swapSide(region),
      typeof contact === 'string' ? contact : { ...contact, on: swapSide(contact.on) },
    ]),
  );
}

function mirrorOffset([x, y, z]: Offset): Offset {
  return [x, y, -z];
}

function mirrorKeyframe({ pose = {}, contacts = {}, ...timing }: Keyframe): Keyframe {
  return { ...timing, pose: mirrorPose(pose), contacts: mirrorContacts(contacts) };
}

function mirrorArrow(arrow: Arrow): Arrow {
  return { ...arrow, at: swapSide(arrow.at), path: arrow.path.map(mirrorOffset) };
}

function mirrorMarker(marker: Marker): Marker {
  return { ...marker, at: swapSide(marker.at), offset: mirrorOffset(marker.offset) };
}

function retimeKeyframe(keyframe: Keyframe, startTime: number): Keyframe {
  return { ...keyframe, time: startTime + keyframe.time / 2, hold: (keyframe.hold ?? 0) / 2 };
}

function retimeIndicator<Indicator extends Arrow | Marker>(
  indicator: Indicator,
  startTime: number,
): Indicator {
  return { ...indicator, during: indicator.during.map((time) => startTime + time / 2) };
}

function repeatMirrored<Item>(
  items: Item[],
  mirrorItem: (item: Item) => Item,
  retimeItem: (item: Item, startTime: number) => Item,
): Item[] {
  return [
    ...items.map((item) => retimeItem(item, 0)),
    ...items.map((item) => retimeItem(mirrorItem(item), RIGHT_SIDE_START)),
  ];
}

/** Mirrors the keyframes and indicators of `left`. Its `pose` and `contacts` serve both sides unchanged. */
export function alternateSides(left: Loop): Loop {
  return {
    ...left,
    loopSeconds: 2 * left.loopSeconds,
    peakTime: left.peakTime / 2,
    keyframes: repeatMirrored(left.keyframes, mirrorKeyframe, retimeKeyframe),
    arrows: repeatMirrored(left.arrows, mirrorArrow, retimeIndicator),
    markers: repeatMirrored(left.markers, mirrorMarker, retimeIndicator),
  };
}
