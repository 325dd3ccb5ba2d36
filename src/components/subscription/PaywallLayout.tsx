import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsWide } from '@/components/ui/useIsWide';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { spacing } from '@/theme';

/** The height of everything but the picture, in one column. */
const CONTENT_HEIGHT = 670;

interface PaywallLayoutProps {
  title: string;
  introduction: ReactNode;
  offer: ReactNode;
  /** The main button, its terms and its notice. They stay in view, except with large text. */
  actions: ReactNode;
  links: ReactNode;
  onClose?: () => void;
}

/** A short window has no picture, which leaves it to the prices. */
export function PaywallLayout({
  title,
  introduction,
  offer,
  actions,
  links,
  onClose,
}: PaywallLayoutProps): ReactElement {
  const pictureHeight = useSpareHeight(CONTENT_HEIGHT);
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const footer = hasLargeText ? undefined : actions;
  const heading = (
    <Text variant="headline" role="heading">
      {title}
    </Text>
  );
  const purchaseOptions = (
    <>
      {offer}
      {hasLargeText && actions}
      <View style={styles.links}>{links}</View>
    </>
  );

  if (pictureHeight === undefined || height < CONTENT_HEIGHT) {
    return (
      <Screen
        header={onClose && <TopBar title={title} leading="close" onLeadingPress={onClose} />}
        firstColumn={
          <>
            {!onClose && heading}
            {introduction}
          </>
        }
        footer={footer}
      >
        {purchaseOptions}
      </Screen>
    );
  }

  return (
    <Screen
      hero={
        <View>
          <ExercisePicture
            exerciseId="bird-dog"
            variant="stage"
            style={{ maxHeight: pictureHeight }}
          />
          {onClose && !isWide && (
            <View style={styles.close}>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          )}
        </View>
      }
      header={onClose && isWide && <TopBar leading="close" onLeadingPress={onClose} />}
      footer={footer}
    >
      {heading}
      {introduction}
      <View style={styles.spacer} />
      {purchaseOptions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', left: spacing.lg },
  spacer: { flexGrow: 1, marginBottom: -spacing.xs },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
});
