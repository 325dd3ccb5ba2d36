export interface ErrorReporter {
  /** Never throws, and drops the report when it cannot be sent. */
  reportError(error: unknown): void;
}
