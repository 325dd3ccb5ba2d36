import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type Message,
  type MessageComponentProps,
} from 'react-native-flash-message';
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

const useToastStore = create<{ toast?: Message }>(() => ({}));

/** Shows a short message on the current screen. A tap or the timeout hides it. */
export function showToast(title: string, text?: string): void {
  showMessage({ message: title, description: text });
}

function formatToast({ message, description }: Message): string {
  return description ? `${message}. ${description}` : message;
}

/** Hands the message to `ToastOutlet`, since drawn in place it would lie over the screen's controls. */
function ToastPortal({ message: toast }: MessageComponentProps): null {
  useAnnouncement(formatToast(toast));
  useEffect(() => {
    useToastStore.setState({ toast });
    return () => useToastStore.setState({ toast: undefined });
  }, [toast]);
  return null;
}

/** Mounted once, since a toast outlives screens. */
export function ToastHost(): ReactElement {
  return (
    <FlashMessage duration={TOAST_DURATION_MS} animated={false} MessageComponent={ToastPortal} />
  );
}

function Toast({ toast }: { toast: Message }): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <Animated.View role="alert" entering={FADE_IN} style={styles.container}>
      <Column>
        <Touchable label={formatToast(toast)} onPress={() => hideMessage()} style={styles.toast}>
          <View style={styles.texts}>
            <Text variant="labelSmall" color="onPrimarySurface">
              {toast.message}
            </Text>
            {toast.description && (
              <Text variant="caption" color="onPrimarySurfaceMuted">
                {toast.description}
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
  const toast = useToastStore((state) => state.toast);
  return toast ? <Toast toast={toast} /> : null;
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
