import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme';

/** The font's own line height. iOS pushes the glyphs of any smaller line upwards. */
const LINE_HEIGHT_RATIO = 1.26;
/** The empty parts of that line above and below a digit. */
const TOP_SPACE_RATIO = 0.27;
const BOTTOM_SPACE_RATIO = 0.2;
const LETTER_SPACING_RATIO = -0.03;

interface LargeNumberProps {
  text: string;
  fontSize: number;
  color?: ColorName;
}

/** Digits that take up only their own height, through a full line and negative margins. */
export function LargeNumber({ text, fontSize, color = 'primary' }: LargeNumberProps): ReactElement {
  const style: TextStyle = {
    fontSize,
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    marginTop: -fontSize * TOP_SPACE_RATIO,
    marginBottom: -fontSize * BOTTOM_SPACE_RATIO,
    // The line reaches over its neighbours.
    pointerEvents: 'none',
  };
  return (
    <Text variant="counter" color={color} style={style}>
      {text}
    </Text>
  );
}
