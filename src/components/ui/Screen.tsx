import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing, useTheme, type ColorName } from '@/theme';

import { Column } from './Column';
import { TabBarPresenceContext } from './TabBarPresenceContext';

const HERO_OVERLAP = 64;

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Full-width content on a rounded panel at the top. It scrolls with `children`. */
  hero?: ReactNode;
  heroColor?: ColorName;
  /** Pulls the first card of `children` up over the edge of `hero`. */
  overlapsHero?: boolean;
  /** Stays below the scrolling content and above the keyboard. A tab has none. */
  footer?: ReactNode;
  /** Replaces the scroll view with a virtualized list, which applies `columnLayout` itself. */
  list?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of a screen: safe areas, scrolling, keyboard avoidance and the content column. */
export function Screen({
  header,
  hero,
  heroColor = 'stage',
  overlapsHero = false,
  footer,
  list,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarPresenceContext);
  const topBackground = { backgroundColor: colors[hero ? heroColor : 'page'] };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise stay as a gap above it.
      keyboardVerticalOffset={hasTabBar ? 0 : -insets.bottom}
      style={styles.screen}
    >
      <View style={[topBackground, { paddingTop: insets.top + spacing.xs }]}>
        {header && <Column style={styles.header}>{header}</Column>}
      </View>
      {list ?? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroll}
        >
          {hero && (
            <View style={[overlapsHero ? styles.overlappedHero : styles.hero, topBackground]}>
              {hero}
            </View>
          )}
          <Column style={[styles.content, !!hero && !overlapsHero && styles.contentAfterHero]}>
            {children}
          </Column>
        </ScrollView>
      )}
      {!hasTabBar && (
        <View style={[styles.bottomEdge, { paddingBottom: insets.bottom }]}>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingBottom: spacing.xs },
  scroll: { flexGrow: 1 },
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.stage,
    borderBottomRightRadius: radii.stage,
  },
  overlappedHero: { marginBottom: -HERO_OVERLAP, paddingBottom: HERO_OVERLAP - spacing.xs },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  contentAfterHero: { paddingTop: spacing.md },
  bottomEdge: { backgroundColor: colors.page, boxShadow: shadows.scrollEdge },
  footer: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
