const callbacksByHandle = new Map<number, () => void>();
let latestHandle = 0;

export const idleGlobals = {
  requestIdleCallback(callback: () => void) {
    callbacksByHandle.set(++latestHandle, callback);
    return latestHandle;
  },
  cancelIdleCallback: (handle: number) => callbacksByHandle.delete(handle),
};

/** Runs the pending callbacks, and those that they request. */
export function runIdleCallbacks() {
  for (const [handle, callback] of callbacksByHandle) {
    callbacksByHandle.delete(handle);
    callback();
  }
}
