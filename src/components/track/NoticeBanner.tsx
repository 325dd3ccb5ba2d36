import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useMedia } from '@/hooks/useMedia';
import type { TrackSession } from '@/stores/track/trackSession';
import { sizes, spacing } from '@/theme';

export type NoticeKind =
  'downloading' | 'diskFull' | 'failed' | 'lateVoice' | 'noVoice' | 'noVideo';

const WORDINGS = {
  counted: {
    lateVoice: {
      title: 'Names and instructions are on their way',
      text: "They'll join in. Counting carries on.",
    },
    noVoice: 'No instructions. Counting carries on.',
    noVideo: 'No video. Counting carries on.',
  },
  lesson: {
    lateVoice: { title: 'The voice is on its way', text: 'Until then, you can read along.' },
    noVoice: 'The voice is missing, but you can read along.',
    noVideo: 'No video. The voice carries on.',
  },
};

export type NoticeWording = keyof typeof WORDINGS;

interface NoticeBannerProps {
  kind: NoticeKind;
  wording: NoticeWording;
  controls: Pick<TrackSession, 'play' | 'skipDownloadWait'>;
}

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

function MissingMediaBanner({ text }: { text: string }): ReactElement {
  const cause = useMedia((state) => state.refusal ?? 'offline');
  return <Banner {...MISSING_MEDIA_CAUSES[cause]} text={text} />;
}

function Notice({ kind, wording, controls }: NoticeBannerProps): ReactElement {
  const { play, skipDownloadWait } = controls;
  switch (kind) {
    case 'downloading':
      return (
        <Banner icon="cloud-download-outline" title="Downloading your coach">
          <Button title="Start anyway" variant="link" onPress={skipDownloadWait} />
        </Banner>
      );
    case 'lateVoice':
      return <Banner icon="cloud-download-outline" {...WORDINGS[wording].lateVoice} />;
    case 'noVoice':
    case 'noVideo':
      return <MissingMediaBanner text={WORDINGS[wording][kind]} />;
    case 'diskFull':
    case 'failed':
      return (
        <Banner tone="error" {...FAILURES[kind]}>
          <Button title="Retry" variant="link" onPress={play} />
        </Banner>
      );
  }
}

/** Says why a track is waiting, or what it is playing without. */
export function NoticeBanner(props: NoticeBannerProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, marginHorizontal: sizes.gutter },
});
