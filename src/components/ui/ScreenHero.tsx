import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '@/theme';

import { Column } from './Column';

const OVERLAP = 64;

export type HeroColor = 'stage' | 'primarySurface';

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

interface HeroPanelProps {
  color: HeroColor;
  isOverlapped: boolean;
  children: ReactNode;
}

/** The hero of a portrait window: a panel at the top of the scrolling content. */
export function HeroPanel({ color, isOverlapped, children }: HeroPanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[isOverlapped ? styles.overlapped : styles.panel, { backgroundColor: colors[color] }]}
    >
      {color === 'primarySurface' && <LightStatusBar />}
      {children}
    </View>
  );
}

interface HeroPaneProps {
  color: HeroColor;
  header: ReactNode;
  children: ReactNode;
}

/** The hero of a wide window: a rounded pane beside the content, under the screen's header. */
export function HeroPane({ color, header, children }: HeroPaneProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.pane, { backgroundColor: colors[color], marginTop: insets.top + spacing.xs }]}
    >
      {header && <Column style={styles.paneHeader}>{header}</Column>}
      <ScrollView contentContainerStyle={styles.paneContent}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.stage,
    borderBottomRightRadius: radii.stage,
  },
  overlapped: { marginBottom: -OVERLAP, paddingBottom: OVERLAP - spacing.xs },
  pane: {
    flex: 1,
    overflow: 'hidden',
    marginLeft: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.stage,
  },
  paneHeader: { maxWidth: '100%', paddingTop: spacing.md },
  paneContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
