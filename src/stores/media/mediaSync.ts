import { shallow } from 'zustand/vanilla/shallow';

import { catalog } from '@/catalog/catalog';
import { findNextDayNumber } from '@/engines/challenges/enrollment';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';
import { getChallengeDraft, getPlanDraft } from '@/stores/workout/workoutDrafts';

import { downloadMedia } from './mediaActions';

/** Returns the media keys of the next plan workout and of each challenge's next day, voice first. */
function listUpcomingKeys(runtime: Runtime): string[] {
  const records = runtime.records.getState();
  if (!hasPlan(records)) return [];
  const { today } = runtime.calendar.getState();
  const challengeDrafts = records.activeEnrollments.flatMap((enrollment) => {
    const dayNumber = findNextDayNumber(enrollment, today);
    return dayNumber ? [getChallengeDraft(records, enrollment, dayNumber, today)] : [];
  });
  const keys = [getPlanDraft(records), ...challengeDrafts].flatMap((draft) => {
    const exercises = draft.exercises.map(({ exerciseId }) => catalog.getExercise(exerciseId));
    return [
      ...exercises.flatMap(({ nameAudioKey, cueAudioKey }) => [nameAudioKey, cueAudioKey]),
      ...exercises.map(({ demoVideoKey }) => demoVideoKey),
    ];
  });
  return [...new Set(keys)];
}

/** Leaves out history, which changes at every checkpoint and selects no media. */
function listPrefetchInputs(records: RecordsState): unknown[] {
  const { account, profile, plan, training, preferences, activeEnrollments } = records;
  return [account, profile, plan, training, preferences, activeEnrollments];
}

/** Pre-fetches upcoming media on Wi-Fi. A request during a run causes one more run after it. */
export function startMediaSync(runtime: Runtime): () => void {
  const stopController = new AbortController();
  const { signal } = stopController;
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  async function prefetchMedia(): Promise<void> {
    isRunQueued = false;
    await downloadMedia(runtime, listUpcomingKeys(runtime), { isWifiOnly: true, signal });
  }

  function requestPrefetch(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    latestRun = latestRun.then(prefetchMedia).catch(runtime.services.errorReporter.reportError);
  }

  requestPrefetch();
  const unsubscribeFunctions = [
    runtime.records.subscribe((records, previousRecords) => {
      if (!shallow(listPrefetchInputs(records), listPrefetchInputs(previousRecords))) {
        requestPrefetch();
      }
    }),
    runtime.calendar.subscribe(requestPrefetch),
    runtime.services.network.subscribe(requestPrefetch),
    subscribeToForeground(requestPrefetch),
  ];
  return () => {
    stopController.abort();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
