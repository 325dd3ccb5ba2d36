import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import bodyBounds from '@/catalog/bodyBounds.json';
import {
  getInsetLayout,
  getPictureLayout,
  getTrimmedAspectRatio,
  includeMat,
  PICTURE_ASPECT_RATIO,
  type SceneBounds,
  type Size,
} from '@/engines/picture/pictureLayout';
import { createThemedStyles, radii, useTheme } from '@/theme';
import type { ThemeName } from '@/types/theme';

import { Still } from './Still';

const BODY_BOUNDS: Partial<Record<string, SceneBounds>> = bodyBounds;
const WHOLE_PICTURE: SceneBounds = {
  left: 0,
  top: 0,
  right: 1,
  bottom: 1,
  sceneTop: 0,
  sceneBottom: 1,
};

interface ExercisePictureProps {
  exerciseId: string;
  /**
   * - `frame`: a rounded 3:2 frame on a card or on the page. `style` sets its width and radius.
   * - `stage`: spans a stage-coloured area from side to side, with the body as large as fits.
   *   It is 3:2 unless `style` sets `height`, `maxHeight` or `flex`.
   * - `panel`: as `stage`, where the lower edge is visible (a card), so the mat may run off it.
   */
  variant?: 'frame' | 'stage' | 'panel';
  isMirrored?: boolean;
  /** For `stage`: leaves out the empty space above and below a low move. */
  isTrimmed?: boolean;
  /** For `panel`: the height at the bottom that the body keeps clear of, and the mat may enter. */
  footerHeight?: number;
  /** Without a label the picture is decorative. */
  label?: string;
  /** For `stage` and `panel`: a video view that fills its parent, beneath the still. */
  video?: ReactNode;
  /** The theme of the file that `video` shows. While it is undefined, the still covers `video`. */
  videoThemeName?: ThemeName;
  style?: StyleProp<ViewStyle>;
}

function getBounds(exerciseId: string): SceneBounds {
  return BODY_BOUNDS[exerciseId] ?? WHOLE_PICTURE;
}

/** Measures its box. Where the picture cannot span the box, it is inset in a visible frame. */
function FittedPicture({
  exerciseId,
  variant,
  footerHeight = 0,
  video,
  videoThemeName,
}: ExercisePictureProps): ReactElement {
  const styles = useStyles();
  const { name: themeName } = useTheme();
  const [box, setBox] = useState<Size>();
  const body = getBounds(exerciseId);
  const bounds = variant === 'stage' ? includeMat(body) : body;
  const matchesStage = (videoThemeName ?? themeName) === themeName;
  const bodyBox = box && { ...box, height: box.height - footerHeight };
  const layout =
    bodyBox && (matchesStage ? getPictureLayout(bodyBox, bounds) : getInsetLayout(bodyBox));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout: size } }) => {
        // A covered screen measures zero.
        if (size.width > 0) setBox({ width: size.width, height: size.height });
      }}
    >
      <View style={[styles.clip, layout?.frame, layout?.isInset ? styles.inset : styles.spanning]}>
        <View style={[styles.layer, layout?.picture]}>
          {video}
          {!videoThemeName && <Still exerciseId={exerciseId} style={StyleSheet.absoluteFill} />}
        </View>
        {layout?.isInset && <View style={[StyleSheet.absoluteFill, styles.insetBorder]} />}
      </View>
    </View>
  );
}

/** An exercise's still or video. The mat always ends at an edge, and the body is whole. */
export function ExercisePicture(props: ExercisePictureProps): ReactElement {
  const styles = useStyles();
  const { exerciseId, variant = 'frame', isMirrored = false, isTrimmed, label, style } = props;
  const isFrame = variant === 'frame';
  const aspectRatio = isTrimmed
    ? getTrimmedAspectRatio(getBounds(exerciseId))
    : PICTURE_ASPECT_RATIO;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.box, isFrame && styles.frame, isMirrored && styles.mirrored, style]}
    >
      {/* On the box itself, an aspect ratio would make a height limit narrow the box too. */}
      <View style={{ width: '100%', aspectRatio }} />
      {isFrame ? (
        <Still exerciseId={exerciseId} style={StyleSheet.absoluteFill} />
      ) : (
        <FittedPicture {...props} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { width: '100%', overflow: 'hidden', backgroundColor: colors.stage },
  frame: { borderRadius: radii.thumbnail },
  mirrored: { transform: [{ scaleX: -1 }] },
  clip: { position: 'absolute', overflow: 'hidden' },
  layer: { position: 'absolute' },
  spanning: { height: '100%' },
  inset: { borderRadius: radii.card },
  insetBorder: { borderRadius: radii.card, borderWidth: 3, borderColor: colors.track },
}));
