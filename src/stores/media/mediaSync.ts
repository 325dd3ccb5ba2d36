import { shallow } from 'zustand/vanilla/shallow';

import { listClipKeys, listMusicKeys, listVideoKeys } from '@/catalog/downloadKeys';
import type { Timeline } from '@/engines/workout/timeline';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';

import { downloadMedia } from './mediaDownloads';
import { prepareTrack } from './prepareTrack';
import { prepareUpcomingTimelines } from './upcomingTimelines';

/** Keeps the work of a pre-fetch away from the launch or the tap that caused it. */
export const PREFETCH_DELAY_MS = 1000;

function listUpcomingKeys(
  { records, services }: Runtime,
  timelines: readonly Timeline[],
): string[] {
  const themeName = services.appearance.getThemeName();
  const keys = timelines.flatMap((timeline) => [
    ...listClipKeys(timeline),
    ...listVideoKeys(timeline, themeName),
  ]);
  return [...new Set(keys), ...listMusicKeys(records.getState().coach.music)];
}

function listPrefetchInputs(records: RecordsState): unknown[] {
  const { account, profile, plan, training, preferences, activeEnrollments, summary } = records;
  const { mode, voice, pace, music } = records.coach;
  return [
    account,
    profile,
    plan,
    training,
    preferences,
    activeEnrollments,
    summary,
    mode,
    voice,
    pace,
    music,
  ];
}

function isPlayerOpen({ workoutSession }: Runtime): boolean {
  return workoutSession.getState().playingWorkoutId !== undefined;
}

/** Downloads upcoming media on Wi-Fi, and composes the next plan workout's track. */
async function prefetchMedia(runtime: Runtime, signal: AbortSignal): Promise<void> {
  // The player fetches its own media, and saves too often to be followed.
  if (isPlayerOpen(runtime)) return;
  const timelines = prepareUpcomingTimelines(runtime);
  const [nextTimeline] = timelines;
  if (!nextTimeline) return;
  // Composed before the download too, which then replaces any clip that turned out to be damaged.
  await prepareTrack(runtime, nextTimeline);
  await downloadMedia(runtime, listUpcomingKeys(runtime, timelines), { isWifiOnly: true, signal });
  if (!isPlayerOpen(runtime)) await prepareTrack(runtime, nextTimeline);
}

/** Pre-fetches whenever what comes next may have changed. A new request replaces the earlier one. */
export function startMediaSync(runtime: Runtime): () => void {
  const { records, media, services } = runtime;
  let request = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function cancelPrefetch(): void {
    clearTimeout(timeout);
    request.abort();
  }

  function requestPrefetch(): void {
    cancelPrefetch();
    request = new AbortController();
    timeout = setTimeout(() => {
      prefetchMedia(runtime, request.signal).catch(services.errorReporter.reportError);
    }, PREFETCH_DELAY_MS);
  }

  requestPrefetch();
  const unsubscribeFunctions = [
    records.subscribe((state, previous) => {
      if (!shallow(listPrefetchInputs(state), listPrefetchInputs(previous))) requestPrefetch();
    }),
    media.subscribe((state, previous) => {
      if (state.clearCount !== previous.clearCount) requestPrefetch();
    }),
    runtime.workoutSession.subscribe((state, previous) => {
      if (state.playingWorkoutId !== previous.playingWorkoutId) requestPrefetch();
    }),
    runtime.calendar.subscribe(requestPrefetch),
    services.network.subscribe(requestPrefetch),
    services.appearance.subscribe(requestPrefetch),
    subscribeToForeground(requestPrefetch),
  ];
  return () => {
    cancelPrefetch();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
