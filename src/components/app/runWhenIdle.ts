/** Runs `tasks` in order, each in an idle period of its own. Returns a function that cancels the rest. */
export function runWhenIdle(tasks: readonly (() => void)[]): () => void {
  let handle: number;
  function scheduleTask(index: number): void {
    const task = tasks[index];
    if (!task) return;
    handle = requestIdleCallback(() => {
      scheduleTask(index + 1);
      task();
    });
  }
  scheduleTask(0);
  return () => cancelIdleCallback(handle);
}
