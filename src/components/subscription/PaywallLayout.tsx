import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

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
const CONTENT_HEIGHT = 620;
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 760;

interface PaywallLayoutProps {
  title: string;
  introduction: ReactNode;
  offer: ReactNode;
  /** The main button, its terms and its notice. They stay in view, except with large text. */
  actions: ReactNode;
  hasNotice: boolean;
  links: ReactNode;
  onClose?: () => void;
}

/** A short window has no picture, so that the prices fit. */
export function PaywallLayout({
  title,
  introduction,
  offer,
  actions,
  hasNotice,
  links,
  onClose,
}: PaywallLayoutProps): ReactElement {
  const pictureHeight = useSpareHeight(CONTENT_HEIGHT);
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!hasNotice) return;
    // The notice makes the footer taller, which would cover the prices. Waits a frame for that.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [hasNotice]);

  const heading = (
    <Text variant="headline" role="heading">
      {title}
    </Text>
  );

  if (pictureHeight === undefined || height < MIN_WINDOW_HEIGHT_FOR_PICTURE) {
    return (
      <Screen
        scrollRef={scrollRef}
        header={onClose && <TopBar title={title} leading="close" onLeadingPress={onClose} />}
        firstColumn={
          <>
            {!onClose && heading}
            {introduction}
          </>
        }
        footer={hasLargeText ? undefined : actions}
      >
        {offer}
        {hasLargeText && actions}
        {links}
      </Screen>
    );
  }

  const hasFooter = !isWide && !hasLargeText;
  const actionsAndLinks = (
    <View style={styles.actionsAndLinks}>
      {actions}
      {links}
    </View>
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={isWide && onClose && <TopBar leading="close" onLeadingPress={onClose} />}
      hero={
        <View>
          <ExercisePicture
            exerciseId="bridge"
            variant={isWide ? 'stage' : 'panel'}
            style={{ maxHeight: pictureHeight }}
          />
          {!isWide && onClose && (
            <View style={styles.close}>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          )}
        </View>
      }
      footer={hasFooter ? actionsAndLinks : undefined}
    >
      {heading}
      {introduction}
      <View style={[styles.offer, hasFooter && styles.offerAboveFooter]}>{offer}</View>
      {!hasFooter && actionsAndLinks}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', left: spacing.lg },
  offer: { flexGrow: 1, justifyContent: 'flex-end' },
  offerAboveFooter: { marginBottom: -spacing.sm },
  actionsAndLinks: { marginBottom: -spacing.sm },
});
