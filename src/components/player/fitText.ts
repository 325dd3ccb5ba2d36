import type { TextStyle } from 'react-native';

const FONT_SIZES = [36, 30, 26, 24, 22, 20, 18, 16, 14];
const LINE_HEIGHT_RATIO = 1.25;
/** An average character's width in em, with an allowance for the ragged ends of lines. */
const CHARACTER_WIDTH_RATIO = 0.52;

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/**
 * Returns the largest size at which `text` should fit `box`, so that its length does not resize the
 * video. The phone's text size still multiplies the result, and the box then grows.
 */
export function fitText(text: string, { width, height, maxFontSize }: TextBox): TextStyle {
  function isFitting(size: number): boolean {
    const lineCount = Math.ceil((text.length * size * CHARACTER_WIDTH_RATIO) / width);
    return size <= maxFontSize && lineCount * size * LINE_HEIGHT_RATIO <= height;
  }
  const fontSize = FONT_SIZES.find(isFitting) ?? Math.min(...FONT_SIZES);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}
