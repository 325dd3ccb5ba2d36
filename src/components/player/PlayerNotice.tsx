import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useMedia } from '@/hooks/useMedia';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import { listVoiceKeys } from '@/stores/player/composeTrack';
import { sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

const FAILURES = {
  diskFull: {
    title: 'Your phone is out of space',
    text: "The coach needs about 40 MB. Free some up and try again. What you've done is kept.",
  },
  failed: { title: "The coach couldn't play", text: "Try again. What you've done is kept." },
};

function VoiceDownload(): ReactElement {
  const { timeline, startAnyway } = usePlayerController();
  const voiceKeys = listVoiceKeys(timeline);
  const arrivedCount = useMedia(({ files }) => voiceKeys.filter((key) => files[key]).length);
  return (
    <Card style={styles.notice}>
      <Text variant="label">Downloading your coach</Text>
      <ProgressBar label="Download" value={arrivedCount} max={voiceKeys.length} />
      <Button title="Start anyway" variant="tonal" onPress={startAnyway} />
    </Card>
  );
}

function MissingMediaBanner({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { clipIds } = usePlayerController().timeline;
  const isDiskFull = useMedia((state) => state.isDiskFull);
  const hasVideo = useMedia(({ files }) => exercise.demoVideoKey in files);
  const hasVoice = useMedia(({ files }) =>
    [exercise.nameAudioKey, exercise.cueAudioKey].every(
      (key) => key in files || !clipIds.includes(key),
    ),
  );

  if (hasVideo && hasVoice) return null;
  return (
    <View style={styles.notice}>
      <Banner
        icon={isDiskFull ? undefined : 'cloud-offline-outline'}
        title={isDiskFull ? 'No space to download this exercise' : 'Media unavailable offline'}
        text={`${hasVideo ? 'Read the steps on screen.' : "You'll see a still picture."} Counting carries on.`}
      />
    </View>
  );
}

/** Says why the workout is waiting, or what it is playing without. */
export function PlayerNotice(): ReactElement | null {
  const { play } = usePlayerController();
  const phase = usePlayerState((state) => state.phase);
  const isFetchingMedia = usePlayerState((state) => state.isFetchingMedia);
  const exercise = usePlayerState((state) => state.segment.item?.exercise);

  if (phase === 'downloading') return <VoiceDownload />;
  if (phase === 'diskFull' || phase === 'failed') {
    return (
      <View style={styles.notice}>
        <Banner tone="error" {...FAILURES[phase]}>
          <Button title="Try again" variant="link" onPress={play} />
        </Banner>
      </View>
    );
  }
  return exercise && !isFetchingMedia ? <MissingMediaBanner exercise={exercise} /> : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm, marginHorizontal: sizes.gutter },
});
