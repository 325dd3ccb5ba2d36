import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { useMedia } from '@/hooks/useMedia';
import { useMediaSize } from '@/hooks/useMediaSize';
import { useRuntime } from '@/hooks/useRuntime';
import { clearMedia } from '@/stores/media/mediaActions';
import { formatMegabytes } from '@/text/formatMegabytes';

export default function MediaSettingsRoute(): ReactElement {
  const runtime = useRuntime();
  const byteCount = useMediaSize();
  const isDiskFull = useMedia((state) => state.refusal === 'diskFull');
  const [removalStep, setRemovalStep] = useState<'confirming' | 'removing'>();

  async function removeDownloads(): Promise<void> {
    setRemovalStep('removing');
    try {
      await clearMedia(runtime);
    } catch (error) {
      runtime.services.errorReporter.reportError(error);
      showToast("Couldn't remove the downloads", 'Please try again.');
    }
    setRemovalStep(undefined);
  }

  return (
    <Screen header={<TopBar title="Downloaded media" />}>
      {isDiskFull && (
        <Banner
          tone="error"
          title="Your phone is out of space"
          text="Free some up, and downloads will carry on."
        />
      )}
      <Card>
        <Text variant="overline">On this phone</Text>
        <Text variant="figureLarge" color="primary">
          {formatMegabytes(byteCount)}
        </Text>
        <Text color="textMuted">
          {byteCount > 0
            ? 'Videos and coaching that play without a connection.'
            : "Nothing yet. Your next workout downloads when you're signed in and on Wi-Fi."}
        </Text>
      </Card>
      <ListCard title="How downloads work">
        <ListRow
          icon="wifi"
          title="On Wi-Fi"
          description="Your next workout and challenge days download by themselves."
        />
        <ListRow
          icon="cellular-outline"
          title="On mobile data"
          description="Only the workout or exercise that you open."
        />
        <ListRow
          icon="cloud-offline-outline"
          title="Offline"
          description="Anything missing shows as a picture, and the coach still counts."
        />
      </ListCard>
      {byteCount > 0 && (
        <Button
          title="Remove downloads"
          variant="secondary"
          onPress={() => setRemovalStep('confirming')}
        />
      )}
      {removalStep && (
        <ConfirmationSheet
          title="Remove downloads?"
          text={`This frees ${formatMegabytes(byteCount)}. Your plan and progress stay, and your next workout will download again on Wi-Fi.`}
          confirmTitle="Remove"
          isDestructive
          isBusy={removalStep === 'removing'}
          onConfirm={() => void removeDownloads()}
          onCancel={() => setRemovalStep(undefined)}
        />
      )}
    </Screen>
  );
}
