import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { useDismissOnUnmount } from './useDismissOnUnmount';
import { useSheetTapGuard } from './useTapGuard';

const SCRIM_OPACITIES = { light: 0.45, dark: 0.7 };

interface SheetProps {
  title: string;
  /** At the end of the title's line, such as a `Badge`. */
  titleAccessory?: ReactNode;
  text?: string;
  /** Called once the user has dragged the sheet shut, tapped beside it or pressed Android's Back. */
  onClose: () => void;
  /** Must be false while `onClose` would not remove the sheet. */
  isDismissible?: boolean;
  /** Buttons that stay visible under the scrolling `children`. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The system's bottom sheet, as tall as its content and open for as long as it is rendered. */
export function Sheet({
  title,
  titleAccessory,
  text,
  onClose,
  isDismissible = true,
  actions,
  children,
}: SheetProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isSettled = useSheetTapGuard();
  const dismissalProps = useDismissOnUnmount();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <TrueSheet
      {...dismissalProps}
      detents={['auto']}
      initialDetentIndex={0}
      initialDetentAnimated={!isMotionReduced}
      dismissible={isDismissible && isSettled}
      scrollableRef={scrollRef}
      maxContentWidth={sizes.maxContentWidth}
      maxContentHeight={height - insets.top - insets.bottom - spacing.md}
      cornerRadius={radii.stage}
      backgroundColor={colors.sheet}
      backgroundStyle={{ backgroundColor: colors.sheet }}
      dimColor={colors.scrim}
      dimOpacity={SCRIM_OPACITIES[themeName]}
      grabberOptions={{ color: colors.controlBorder, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      footer={actions ? <View style={styles.actions}>{actions}</View> : undefined}
      onDidDismiss={onClose}
    >
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <SplitRow style={styles.heading}>
          <Text variant="headline" role="heading" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </SplitRow>
        {text && <Text color="textMuted">{text}</Text>}
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  heading: { alignItems: 'center' },
  title: { flexShrink: 1 },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
