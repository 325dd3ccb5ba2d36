/** The aspect ratio of every still and video. */
export const PICTURE_ASPECT_RATIO = 3 / 2;

/** The space that stays clear around the body, in points. */
const BODY_MARGIN = 8;
/** The space between a frame and the sides of its box, in points. */
const FRAME_MARGIN = 20;
/** Beyond this multiple of the box's width, a picture looks blurred. */
const MAX_ZOOM = 1.4;
/** The space that a trimmed picture keeps around its scene, as a fraction of its height. */
const TRIM_MARGIN = 0.16;

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** The body's extent over its whole loop, as fractions of the picture. */
export interface BodyBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** With the vertical extent of everything drawn: the body, the mat and their shadows. */
export interface SceneBounds extends BodyBounds {
  sceneTop: number;
  sceneBottom: number;
}

export interface PictureLayout {
  /** The visible area, relative to the box. */
  frame: Rectangle;
  /** The picture, relative to `frame`. It is never narrower than `frame`. */
  picture: Rectangle;
  /** False when `frame` is the whole box, so that the mat reaches both of its sides. */
  isInset: boolean;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the width of the largest picture whose `bounds` fit `height`. */
function getWidthForHeight(height: number, bounds: BodyBounds): number {
  const boundsHeight = bounds.bottom - bounds.top;
  return Math.max(height, (height - BODY_MARGIN) / boundsHeight) * PICTURE_ASPECT_RATIO;
}

/** Centres `bounds` in `frame`, as large as they fit. The picture covers the frame's width. */
function positionPicture(frame: Size, bounds: BodyBounds): Rectangle {
  const fittingWidth = Math.min(
    (frame.width - 2 * BODY_MARGIN) / (bounds.right - bounds.left),
    getWidthForHeight(frame.height, bounds),
  );
  const width = clamp(fittingWidth, frame.width, frame.width * MAX_ZOOM);
  const height = width / PICTURE_ASPECT_RATIO;
  const centredLeft = (frame.width - (bounds.left + bounds.right) * width) / 2;
  const top = (frame.height - (bounds.top + bounds.bottom) * height) / 2;
  const spareHeight = frame.height - height;
  return {
    width,
    height,
    left: clamp(centredLeft, frame.width - width, 0),
    top: clamp(top, Math.min(0, spareHeight), Math.max(0, spareHeight)),
  };
}

/** Returns the body's bounds, extended up and down to the mat's edges. */
export function includeMat({ left, right, sceneTop, sceneBottom }: SceneBounds): BodyBounds {
  return { left, right, top: sceneTop, bottom: sceneBottom };
}

/** Returns the aspect ratio of a box that is as wide as the picture and as tall as its scene. */
export function getTrimmedAspectRatio({ sceneTop, sceneBottom }: SceneBounds): number {
  return PICTURE_ASPECT_RATIO / Math.min(1, sceneBottom - sceneTop + TRIM_MARGIN);
}

/** Returns the largest 3:2 frame in the middle of `box`, filled by the whole picture. */
export function getInsetLayout(box: Size): PictureLayout {
  const width = Math.max(
    0,
    Math.min(box.width - 2 * FRAME_MARGIN, (box.height - 2 * BODY_MARGIN) * PICTURE_ASPECT_RATIO),
  );
  const height = width / PICTURE_ASPECT_RATIO;
  return {
    frame: { width, height, left: (box.width - width) / 2, top: (box.height - height) / 2 },
    picture: { width, height, left: 0, top: 0 },
    isInset: true,
  };
}

/** Spans `box` with the picture, or insets it when `box` is too low to show all of `bounds`. */
export function getPictureLayout(box: Size, bounds: BodyBounds): PictureLayout {
  if (getWidthForHeight(box.height, bounds) < box.width) return getInsetLayout(box);
  return {
    frame: { ...box, left: 0, top: 0 },
    picture: positionPicture(box, bounds),
    isInset: false,
  };
}
