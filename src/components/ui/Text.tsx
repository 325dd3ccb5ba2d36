import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, useTextColors, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Larger styles scale less, as the system's own titles do, so that a word still fits the width. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  counter: 1,
  figureLarge: 1.3,
  display: 1.3,
  headline: 1.4,
  barTitle: 1.2,
  playerLabel: 1.4,
  figure: 1.7,
  cue: 1.7,
};

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const textColors = useTextColors();
  const colorName = color ?? (variant === 'overline' ? 'accent' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textStyles[variant], textColors[colorName], align && alignments[align], style]}
      {...props}
    />
  );
}

const alignments = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
