import { RecordWriteError } from '@/storage/recordRepository';
import type { Runtime } from '@/stores/runtime';

export interface SaveFailureState {
  /** Runs the failed action again. Undefined while no failure is shown. */
  retry?: () => void;
  /** The saves from `enqueueSave` that have not succeeded yet, oldest first. */
  queuedSaves: (() => void)[];
}

export const NO_SAVE_FAILURE: SaveFailureState = { retry: undefined, queuedSaves: [] };

/** Returns false when `action` throws `RecordWriteError`. */
function runSave(action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    if (!(error instanceof RecordWriteError)) throw error;
    return false;
  }
}

/** Discards the Retry of a user's action, and runs the queued saves up to the first failure. */
export function flushSaves(runtime: Runtime): void {
  const { saveFailure } = runtime;
  const { queuedSaves } = saveFailure.getState();
  const failedIndex = queuedSaves.findIndex((save) => !runSave(save));
  saveFailure.setState(
    failedIndex === -1
      ? NO_SAVE_FAILURE
      : { retry: () => flushSaves(runtime), queuedSaves: queuedSaves.slice(failedIndex) },
  );
}

/**
 * Runs `action`, which saves records and then does whatever depends on the save. When the save
 * fails, the rest of `action` does not run, and the user is offered a Retry of the whole action.
 * A later save discards that Retry, which would otherwise act on a state that has changed.
 */
export function attemptSave(runtime: Runtime, action: () => void): void {
  const previousRecords = runtime.records.getState();
  if (!runSave(action)) {
    runtime.saveFailure.setState({ retry: () => attemptSave(runtime, action) });
  } else if (runtime.records.getState() !== previousRecords) {
    flushSaves(runtime);
  }
}

/**
 * Runs a save that the user cannot repeat, such as a workout's checkpoint. After a failure it stays
 * queued until it succeeds, so `save` must be idempotent and must not navigate.
 */
export function enqueueSave(runtime: Runtime, save: () => void): void {
  runtime.saveFailure.setState(({ queuedSaves }) => ({ queuedSaves: [...queuedSaves, save] }));
  flushSaves(runtime);
}
