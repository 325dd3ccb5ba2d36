import { AccessibilityInfo } from 'react-native';

import { goBack } from '@/components/ui/navigation';
import { showToast } from '@/components/ui/Toast';
import {
  MAX_ACTIVE_CHALLENGE_COUNT,
  type ActivationRefusal,
} from '@/engines/challenges/enrollment';
import { useRuntime } from '@/hooks/useRuntime';
import {
  joinChallenge,
  leaveChallenge,
  tickDay,
  undoTick,
} from '@/stores/challenges/challengeActions';
import { playHaptic } from '@/theme';

interface Message {
  title: string;
  text: string;
}

const LIMIT_TITLE = `You already have ${MAX_ACTIVE_CHALLENGE_COUNT} challenges`;

const JOIN_REFUSALS: Record<ActivationRefusal, Message> = {
  alreadyActive: {
    title: "You've already joined this challenge",
    text: 'You can join it again once you finish or leave it.',
  },
  limitReached: { title: LIMIT_TITLE, text: 'Finish or leave one to join another.' },
};

const UNDO_REFUSALS: Record<ActivationRefusal, Message> = {
  alreadyActive: {
    title: "You've joined this challenge again",
    text: "The finished one can't be reopened while the new one is active.",
  },
  limitReached: { title: LIMIT_TITLE, text: 'Finish or leave one to reopen this one.' },
};

function showRefusal({ title, text }: Message): void {
  playHaptic('error');
  showToast(title, text);
}

interface ChallengeActions {
  joinChallenge(challengeId: string, onJoined?: () => void): void;
  leaveChallenge(enrollmentId: string): void;
  tickDay(enrollmentId: string, dayNumber: number): void;
  undoTick(enrollmentId: string, dayNumber: number): void;
}

/** Returns the challenge actions with their messages and haptics. */
export function useChallengeActions(): ChallengeActions {
  const runtime = useRuntime();
  return {
    joinChallenge: (challengeId, onJoined) => {
      const refusal = joinChallenge(runtime, challengeId);
      if (refusal) return showRefusal(JOIN_REFUSALS[refusal]);
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility('Joined. Day 1 is ready.');
      onJoined?.();
    },
    leaveChallenge: (enrollmentId) => {
      leaveChallenge(runtime, enrollmentId);
      goBack();
    },
    tickDay: (enrollmentId, dayNumber) => {
      tickDay(runtime, enrollmentId, dayNumber);
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(`Day ${dayNumber} ticked`);
    },
    undoTick: (enrollmentId, dayNumber) => {
      const refusal = undoTick(runtime, enrollmentId, dayNumber);
      if (refusal) showRefusal(UNDO_REFUSALS[refusal]);
      else AccessibilityInfo.announceForAccessibility(`Day ${dayNumber} is open again`);
    },
  };
}
