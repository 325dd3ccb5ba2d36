import type { Runtime } from '@/stores/runtime';

export function saveAccount(runtime: Runtime, email: string): void {
  runtime.records.save({ account: { email } });
}

/** Keeps every other record. The server is told in the background. */
export function signOut(runtime: Runtime): void {
  const { api, errorReporter } = runtime.services;
  runtime.records.save({ account: undefined });
  api.signOut().catch(errorReporter.reportError);
}
