import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  text?: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  /** What a screen reader says when it appears, for a `text` that keeps changing. */
  announcement?: string;
  /** Link buttons, shown in a row under the text. */
  children?: ReactNode;
}

export function Banner({
  title,
  text,
  tone = 'info',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle-outline',
  announcement = text ? `${title}. ${text}` : title,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(announcement);
  return (
    <View role="alert" style={[styles.banner, isError && styles.error]}>
      <View style={styles.message}>
        <Icon name={icon} size={24} color={isError ? 'error' : 'accent'} />
        <View style={styles.texts}>
          <Text variant="labelSmall">{title}</Text>
          {text && (
            <Text variant="caption" color="textMuted">
              {text}
            </Text>
          )}
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  error: { borderColor: colors.error },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.xs,
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
  },
}));
