import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getFieldSurface } from '@/components/ui/TextField';
import { parseCodeInput } from '@/engines/account/codeInput';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { CODE_LENGTH } from '../../../server/src/common/signInRules';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One invisible input over six boxes, so that autofill, paste and screen readers see one field. */
export function CodeInput({ code, isInvalid, onChange, onSubmit }: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isInvalid) inputRef.current?.focus();
  }, [isInvalid]);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[styles.box, getFieldSurface(colors, digitIndex === activeIndex, isInvalid)]}
          >
            {digitIndex === activeIndex && digitIndex === code.length ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="playerLabel">{code[digitIndex]}</Text>
            )}
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a code that is pasted with spaces. */}
      <TextInput
        ref={inputRef}
        aria-label="Code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { alignSelf: 'center', width: '100%', maxWidth: 400, marginTop: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
  caret: { width: 2, height: 28, backgroundColor: colors.primary },
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
