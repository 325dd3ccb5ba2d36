import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, useTheme } from '@/theme';

import { Column } from './Column';
import { Columns } from './Columns';
import { HeroPane, HeroPanel, type HeroColor } from './ScreenHero';
import { TabBarPresenceContext } from './TabBarPresenceContext';
import { Text } from './Text';
import { ToastOutlet } from './Toast';
import { useIsWide } from './useIsWide';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Full-width content on a coloured panel above `children`, or beside them in a wide window. */
  hero?: ReactNode;
  heroColor?: HeroColor;
  /** Pulls the first card of `children` up over the edge of `hero`. */
  overlapsHero?: boolean;
  /** A tab's large title, which scrolls with the content and spans both columns. */
  title?: string;
  /** For a screen without `hero`: content above `children`, or beside them in a wide window. */
  firstColumn?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the scroll view with a virtualized list, which applies `columnLayout` itself. */
  list?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of a screen: safe areas, scrolling, keyboard avoidance and one or two columns. */
export function Screen({
  header,
  hero,
  heroColor = 'stage',
  overlapsHero = false,
  title,
  firstColumn,
  footer,
  list,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarPresenceContext);
  const isWide = useIsWide();
  const hasHeroPane = !!hero && isWide;
  const hasHeroPanel = !!hero && !isWide;
  const hasTwoColumns = !!firstColumn && isWide;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise stay as a gap above it.
      keyboardVerticalOffset={hasTabBar ? 0 : -insets.bottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {hasHeroPane && (
        <HeroPane color={heroColor} header={header}>
          {hero}
        </HeroPane>
      )}
      <View style={styles.main}>
        <View
          style={{
            paddingTop: insets.top + spacing.xs,
            backgroundColor: colors[hasHeroPanel ? heroColor : 'page'],
          }}
        >
          {header && !hasHeroPane && (
            <Column style={[styles.header, hasTwoColumns && styles.wide]}>{header}</Column>
          )}
        </View>
        {list ?? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scroll, hasHeroPane && styles.centred]}
          >
            {hasHeroPanel && (
              <HeroPanel color={heroColor} isOverlapped={overlapsHero}>
                {hero}
              </HeroPanel>
            )}
            {title && (
              <Column style={[styles.title, hasTwoColumns && styles.wide]}>
                <Text variant="display" role="heading">
                  {title}
                </Text>
              </Column>
            )}
            <Column
              style={[
                styles.content,
                hasHeroPanel && !overlapsHero && styles.contentAfterHero,
                hasHeroPane && styles.contentBesideHero,
                hasTwoColumns && styles.wide,
              ]}
            >
              {firstColumn ? <Columns first={firstColumn}>{children}</Columns> : children}
            </Column>
          </ScrollView>
        )}
        <ToastOutlet />
        {(footer || !hasTabBar) && (
          <View style={[styles.bottomEdge, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1, overflow: 'hidden' },
  header: { paddingBottom: spacing.xs },
  title: { paddingTop: spacing.xs },
  scroll: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  contentAfterHero: { paddingTop: spacing.md },
  contentBesideHero: { flexGrow: 0 },
  wide: { maxWidth: sizes.maxTwoColumnWidth },
  bottomEdge: { backgroundColor: colors.page, boxShadow: shadows.scrollEdge },
  footer: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
