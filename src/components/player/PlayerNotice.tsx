import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useMedia } from '@/hooks/useMedia';
import { usePlayerController } from '@/hooks/usePlayer';
import type { PlayerNoticeKind } from '@/hooks/usePlayerNotice';
import { listVoiceKeys } from '@/stores/player/composeTrack';

const FAILURES = {
  diskFull: {
    title: 'Your phone is out of space',
    text: "The coach needs about 40 MB. Free some up and try again. What you've done is kept.",
  },
  failed: { title: "The coach couldn't play", text: "Try again. What you've done is kept." },
};

function VoiceDownload(): ReactElement {
  const { timeline, skipVoiceWait } = usePlayerController();
  const voiceKeys = listVoiceKeys(timeline);
  const arrivedCount = useMedia(({ files }) => voiceKeys.filter((key) => files[key]).length);
  return (
    <Card>
      <Text variant="label">Downloading your coach</Text>
      <ProgressBar label="Download" value={arrivedCount} max={voiceKeys.length} />
      <Button title="Start anyway" variant="tonal" onPress={skipVoiceWait} />
    </Card>
  );
}

function MissingMediaBanner({ consequence }: { consequence: string }): ReactElement {
  const isDiskFull = useMedia((state) => state.isDiskFull);
  return (
    <Banner
      icon={isDiskFull ? undefined : 'cloud-offline-outline'}
      title={isDiskFull ? 'No space to download this exercise' : 'Media unavailable offline'}
      text={`${consequence} Counting carries on.`}
    />
  );
}

export function PlayerNotice({ kind }: { kind: PlayerNoticeKind }): ReactElement {
  const { play } = usePlayerController();
  switch (kind) {
    case 'downloading':
      return <VoiceDownload />;
    case 'noVideo':
      return <MissingMediaBanner consequence="You'll see a still picture." />;
    case 'noVoice':
      return <MissingMediaBanner consequence="Read the steps on screen." />;
    case 'diskFull':
    case 'failed':
      return (
        <Banner tone="error" {...FAILURES[kind]}>
          <Button title="Retry" variant="link" onPress={play} />
        </Banner>
      );
  }
}
