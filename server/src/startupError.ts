/** A failure that the operator can fix from its one-line message, which names the setting. */
export class StartupError extends Error {
  constructor(message: string, cause?: unknown) {
    super(cause instanceof Error ? `${message} (${describeCause(cause)})` : message, { cause });
  }
}

function describeCause(cause: NodeJS.ErrnoException): string {
  // A refused connection to a host with several addresses has a code and an empty message.
  return cause.message || String(cause.code);
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
