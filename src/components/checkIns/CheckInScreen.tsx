import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LargeNumber } from '@/components/player/LargeNumber';
import { usePlayerLayout } from '@/components/player/usePlayerLayout';
import { TrackScreen } from '@/components/track/TrackScreen';
import { useTrackSession } from '@/components/track/useTrackSession';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import type { OpenCheckIn } from '@/engines/checkIns/results';
import { findCaption } from '@/engines/track/captions';
import { useRuntime } from '@/hooks/useRuntime';
import {
  createCheckInSession,
  getHeldSeconds,
  type CheckInSession,
} from '@/stores/checkIns/checkInSession';
import type { TrackState } from '@/stores/track/trackState';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';

const COUNT_FONT_SIZES = { introduction: 112, twoDigits: 208, threeDigits: 168 };
const BUTTON_HEIGHT = 64;
/** Tall enough for a sentence, so that the video keeps its size while the coach speaks. */
const CAPTION_HEIGHTS = { regular: 66, compact: 36 };

type Stage = 'introduction' | 'holding' | 'paused' | 'recorded';

function getStage(state: TrackState): Stage {
  if (state.phase === 'ended') return 'recorded';
  if (!state.isPlaying) return 'paused';
  return getHeldSeconds(state) < 0 ? 'introduction' : 'holding';
}

function useCaption({ store }: CheckInSession): string | undefined {
  return useStore(store, (state) => findCaption(state.spokenCues, state.positionSeconds));
}

function IntroductionPanel({ session }: { session: CheckInSession }): ReactElement {
  const remainingSeconds = useStore(session.store, (state) => Math.max(0, -getHeldSeconds(state)));
  const caption = useCaption(session);
  const { scale, isCompact } = usePlayerLayout();
  return (
    <>
      <View
        style={[styles.caption, { minHeight: CAPTION_HEIGHTS[isCompact ? 'compact' : 'regular'] }]}
      >
        <Text variant={isCompact ? 'caption' : 'label'} align="center">
          {caption ?? 'Stop sooner if anything hurts.'}
        </Text>
      </View>
      <View
        accessible
        role="timer"
        aria-label={`Starts in ${formatCount(remainingSeconds, 'second')}`}
        style={[styles.counter, styles.countdown]}
      >
        <Text variant="overline" color="success">
          Get ready
        </Text>
        <LargeNumber
          text={String(remainingSeconds)}
          fontSize={scale * COUNT_FONT_SIZES.introduction}
          color="success"
        />
      </View>
      <Button
        title="Start now"
        variant="success"
        onPress={session.startHold}
        style={styles.button}
      />
    </>
  );
}

function HoldPanel({ session }: { session: CheckInSession }): ReactElement {
  const seconds = useStore(session.store, (state) => Math.max(0, getHeldSeconds(state)));
  const caption = useCaption(session);
  const { scale, isCompact } = usePlayerLayout();
  const fontSize = scale * COUNT_FONT_SIZES[seconds < 100 ? 'twoDigits' : 'threeDigits'];
  const labelVariant = isCompact ? 'label' : 'cue';
  return (
    <>
      <Text variant={labelVariant} align="center">
        {caption ?? 'Keep breathing'}
      </Text>
      <View
        accessible
        role="timer"
        aria-label={formatCount(seconds, 'second')}
        style={styles.counter}
      >
        <LargeNumber text={String(seconds)} fontSize={fontSize} />
        <Text variant={labelVariant} color="textMuted">
          {seconds === 1 ? 'second' : 'seconds'}
        </Text>
      </View>
      <Button
        title="Tap anywhere to stop"
        icon="hand-left-outline"
        onPress={session.stopHold}
        style={styles.button}
      />
    </>
  );
}

function PausedPanel({ session }: { session: CheckInSession }): ReactElement {
  return (
    <>
      <Text variant="title" align="center">
        Paused, and nothing was saved
      </Text>
      <Text color="textMuted" align="center">
        A check-in is one unbroken hold, so it starts from the beginning.
      </Text>
      <Button title="Start again" icon="refresh" onPress={session.restart} style={styles.button} />
    </>
  );
}

export function CheckInScreen({ checkIn }: { checkIn: OpenCheckIn }): ReactElement {
  const runtime = useRuntime();
  const session = useTrackSession(() => createCheckInSession(runtime, checkIn));
  const stage = useStore(session.store, getStage);
  const { isCompact } = usePlayerLayout();

  if (stage === 'recorded') return <Redirect href="/check-in-result" />;
  return (
    <TrackScreen
      session={session}
      overline="Check-in"
      title={checkIn.hold.name}
      exercise={checkIn.hold}
      wording="counted"
      heading={
        <Column style={{ paddingTop: isCompact ? spacing.xs : spacing.xl }}>
          <Text variant={isCompact ? 'title' : 'headline'} align="center">
            Hold as long as your form&nbsp;stays&nbsp;good
          </Text>
        </Column>
      }
      resumeTitle="Start again"
      onResume={session.restart}
      onPress={session.stopHold}
    >
      {stage === 'introduction' && <IntroductionPanel session={session} />}
      {stage === 'holding' && <HoldPanel session={session} />}
      {stage === 'paused' && <PausedPanel session={session} />}
    </TrackScreen>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
  counter: { alignItems: 'center', gap: spacing.xs },
  countdown: { paddingBottom: spacing.xs },
  button: { minHeight: BUTTON_HEIGHT },
});
