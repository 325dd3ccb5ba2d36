import { catalog } from '@/catalog/catalog';
import { findNextDayNumber } from '@/engines/challenges/enrollment';
import { createDraftRequest, createWorkoutRequest } from '@/engines/script/createRequest';
import type { TimelineRequest } from '@/engines/script/request';
import { findResumableWorkout } from '@/engines/workout/openWorkouts';
import { buildTimeline, type Timeline } from '@/engines/workout/timeline';
import { getChallengeDraft, getPlanDraft } from '@/engines/workout/workoutDrafts';
import { hasPlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';

/** Builds the timeline of `request`, unless `prepareUpcomingTimelines` already has. */
export function getTimeline({ media }: Runtime, request: TimelineRequest): Timeline {
  return media.upcomingTimelines.get(JSON.stringify(request)) ?? buildTimeline(request, catalog);
}

function listUpcomingRequests(runtime: Runtime): TimelineRequest[] {
  const records = runtime.records.getState();
  if (!hasPlan(records)) return [];
  const { today } = runtime.calendar.getState();
  const challengeDrafts = records.activeEnrollments.flatMap((enrollment) => {
    const dayNumber = findNextDayNumber(enrollment, today);
    return dayNumber ? [getChallengeDraft(records, enrollment, dayNumber, today, catalog)] : [];
  });
  return [getPlanDraft(records), ...challengeDrafts].map((draft) => {
    const workout = findResumableWorkout(records, draft.source, today);
    return workout ? createWorkoutRequest(records, workout) : createDraftRequest(records, draft);
  });
}

/** Returns what Start or Resume would play: the next plan workout, then each challenge's next day. */
export function prepareUpcomingTimelines(runtime: Runtime): Timeline[] {
  const entries = listUpcomingRequests(runtime).map(
    (request) => [JSON.stringify(request), getTimeline(runtime, request)] as const,
  );
  runtime.media.upcomingTimelines = new Map(entries);
  return entries.map(([, timeline]) => timeline);
}
