import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  textStyles,
  useTheme,
  type Colors,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  /** The accessibility label. The caller shows the visible label and the error message. */
  label: string;
  variant?: 'text' | 'figure';
  /** Shown at the start of the field. */
  icon?: IconName;
  /** Shown at the end of the field. */
  unit?: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** Returns the border and fill of an input of any shape. */
export function getFieldSurface(colors: Colors, isFocused: boolean, isInvalid: boolean): ViewStyle {
  const focusColor = isFocused ? colors.primary : colors.controlBorder;
  const borderWidth = isFocused || isInvalid ? 2 : 1;
  return {
    borderWidth,
    // Keeps the content still when the border grows.
    padding: 2 - borderWidth,
    borderColor: isInvalid ? colors.error : focusColor,
    backgroundColor: colors.card,
  };
}

export function TextField({
  label,
  variant = 'text',
  icon,
  unit,
  isInvalid = false,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, getFieldSurface(colors, isFocused, isInvalid)]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={variant === 'figure' ? 1.3 : 2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, styles[variant], !!unit && styles.inputBeforeUnit]}
        {...props}
      />
      {unit && (
        <Text variant="title" color="textMuted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.option },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { marginLeft: spacing.md, marginRight: -spacing.sm },
  inputBeforeUnit: { paddingRight: spacing.xxs },
  // No line height: iOS misplaces the text of an input that has one.
  text: { ...textStyles.body, lineHeight: undefined, minHeight: sizes.button },
  figure: { ...textStyles.figureLarge, lineHeight: undefined, minHeight: 84 },
  unit: { paddingRight: spacing.lg },
}));
