import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { create } from 'zustand';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { FADE_IN } from './useEntrance';

const TOAST_DURATION_MS = 4000;

interface ToastMessage {
  title: string;
  text?: string;
}

const useToastStore = create<{ message?: ToastMessage }>(() => ({}));

/** Shows a short message on the current screen. A tap or the timeout hides it. */
export function showToast(title: string, text?: string): void {
  useToastStore.setState({ message: { title, text } });
}

function hideToast(): void {
  useToastStore.setState({ message: undefined });
}

function formatMessage({ title, text }: ToastMessage): string {
  return text ? `${title}. ${text}` : title;
}

/** Announces each toast and hides it in time. It is mounted once, since a toast outlives screens. */
export function ToastTimer(): null {
  const message = useToastStore((state) => state.message);
  useAnnouncement(message && formatMessage(message));
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  useEffect(() => hideToast, []);
  return null;
}

function Toast({ message }: { message: ToastMessage }): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <Animated.View role="alert" entering={FADE_IN} style={styles.container}>
      <Column>
        <Touchable label={formatMessage(message)} onPress={hideToast} style={styles.toast}>
          <View style={styles.texts}>
            <Text variant="labelSmall" color="onPrimarySurface">
              {message.title}
            </Text>
            {message.text && (
              <Text variant="caption" color="onPrimarySurfaceMuted">
                {message.text}
              </Text>
            )}
          </View>
          <Icon name="close" size={18} color="onPrimarySurfaceMuted" />
        </Touchable>
      </Column>
    </Animated.View>
  );
}

/** Where a screen shows the toast. It takes its own space, so that it covers no control. */
export function ToastOutlet(): ReactElement | null {
  const message = useToastStore((state) => state.message);
  return message ? <Toast message={message} /> : null;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    paddingVertical: spacing.xs,
    backgroundColor: colors.page,
    boxShadow: shadows.scrollEdge,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    backgroundColor: colors.primarySurface,
  },
  texts: { flex: 1 },
}));
