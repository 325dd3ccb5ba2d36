import { RecordWriteError } from '@/storage/recordRepository';
import type { Runtime } from '@/stores/runtime';

export interface SaveFailureState {
  /** Runs the failed action again. Undefined while no save has failed. */
  retry?: () => void;
}

/**
 * Runs `action`, which saves records and then does whatever depends on the save. When the save
 * fails, the rest of `action` does not run, and the user is offered a Retry of the whole action.
 */
export function attemptSave(runtime: Runtime, action: () => void): void {
  try {
    action();
  } catch (error) {
    if (!(error instanceof RecordWriteError)) throw error;
    runtime.saveFailure.setState({ retry: () => attemptSave(runtime, action) });
  }
}
