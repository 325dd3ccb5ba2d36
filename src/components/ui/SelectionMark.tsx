import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** The visual state of a choice. The surrounding control carries the role and `aria-checked`. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.checkbox },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
