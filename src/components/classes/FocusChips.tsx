import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { sizes, spacing } from '@/theme';
import { CLASS_FOCUSES, type ClassFocus } from '@/types/classes';

import { FOCUS_LABELS } from './classText';

interface FocusChipsProps {
  /** The card's horizontal padding, over which the row extends. */
  inset: number;
  value: ClassFocus;
  onChange: (focus: ClassFocus) => void;
}

/** A row that spans its card, and opens scrolled to the preselected chip. */
export function FocusChips({ inset, value, onChange }: FocusChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function revealChip(focus: ClassFocus, { nativeEvent }: LayoutChangeEvent): void {
    if (focus !== value || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const x = Math.max(0, nativeEvent.layout.x - sizes.target);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Focus"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -inset }}
      contentContainerStyle={{ gap: spacing.xs, paddingHorizontal: inset }}
    >
      {CLASS_FOCUSES.map((focus) => (
        <View key={focus} onLayout={(event) => revealChip(focus, event)}>
          <Chip
            title={FOCUS_LABELS[focus]}
            isSelected={focus === value}
            onPress={() => onChange(focus)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
