import { use, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { SheetOverlayContext } from './SheetOverlayContext';
import { Text } from './Text';

interface SheetProps {
  title: string;
  text?: string;
  onClose: () => void;
  /** Buttons that stay visible under the scrolling `children`. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. The scrim and Android Back close it. */
export function Sheet({ title, text, onClose, actions, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overlay = use(SheetOverlayContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="headline" role="heading">
              {title}
            </Text>
            {text && <Text color="textMuted">{text}</Text>}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </View>
      {overlay}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.stage,
    borderTopRightRadius: radii.stage,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    backgroundColor: colors.page,
    boxShadow: shadows.scrollEdge,
  },
}));
