import type { ReactElement } from 'react';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Banner } from './Banner';
import { Column } from './Column';

const TOAST_DURATION_MS = 4000;

/** Shows a short message over the current screen. A tap or the timeout hides it. */
export function showToast(title: string, text?: string): void {
  showMessage({ message: title, description: text });
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column style={{ paddingTop: insets.top + spacing.xs }}>
      <Column style={styles.toast}>
        <Banner title={message.message} text={message.description} />
      </Column>
    </Column>
  );
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      duration={TOAST_DURATION_MS}
      animated={!isMotionReduced}
      MessageComponent={Toast}
    />
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  toast: { paddingHorizontal: 0, borderRadius: radii.cell, boxShadow: shadows.button },
}));
