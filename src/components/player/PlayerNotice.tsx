import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useMedia } from '@/hooks/useMedia';
import { sizes, spacing } from '@/theme';

import { usePlayerController } from './usePlayer';
import { usePlayerNotice, type PlayerNoticeKind } from './usePlayerNotice';

const FAILURES = {
  diskFull: {
    title: 'Your phone is out of space',
    text: "The coach needs about 20 MB. Free some up and try again. What you've done is kept.",
  },
  failed: { title: "The coach couldn't play", text: "Try again. What you've done is kept." },
};

const MISSING_MEDIA_CAUSES = {
  offline: { icon: 'cloud-offline-outline', title: 'Media unavailable offline' },
  signedOut: { icon: 'person-circle-outline', title: 'Sign in to download this exercise' },
  diskFull: { title: 'No space to download this exercise' },
} as const;

function MissingMediaBanner({ consequence }: { consequence: string }): ReactElement {
  const cause = useMedia((state) => state.refusal ?? 'offline');
  return <Banner {...MISSING_MEDIA_CAUSES[cause]} text={`${consequence} Counting carries on.`} />;
}

function NoticeBanner({ kind }: { kind: PlayerNoticeKind }): ReactElement {
  const { play, skipDownloadWait } = usePlayerController();
  switch (kind) {
    case 'downloading':
      return (
        <Banner icon="cloud-download-outline" title="Downloading your coach">
          <Button title="Start anyway" variant="link" onPress={skipDownloadWait} />
        </Banner>
      );
    case 'lateVoice':
      return (
        <Banner
          icon="cloud-download-outline"
          title="Names and instructions are on their way"
          text="They'll join in. Counting carries on."
        />
      );
    case 'noVoice':
      return <MissingMediaBanner consequence="No instructions." />;
    case 'noVideo':
      return <MissingMediaBanner consequence="No video." />;
    case 'diskFull':
    case 'failed':
      return (
        <Banner tone="error" {...FAILURES[kind]}>
          <Button title="Retry" variant="link" onPress={play} />
        </Banner>
      );
  }
}

export function PlayerNotice(): ReactElement | null {
  const kind = usePlayerNotice();
  if (!kind) return null;
  return (
    <View style={styles.notice}>
      <NoticeBanner kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, marginHorizontal: sizes.gutter },
});
