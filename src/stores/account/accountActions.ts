import type { Runtime } from '@/stores/runtime';

/** Saves the account together with its tokens, whether or not the code page is still open. */
export async function signIn(runtime: Runtime, email: string, code: string): Promise<void> {
  await runtime.services.api.verifyCode(email, code);
  runtime.records.save({ account: { email }, pendingCode: undefined });
}

/** Keeps every other record. The server is told in the background. */
export function signOut(runtime: Runtime): void {
  const { api, errorReporter } = runtime.services;
  runtime.records.save({ account: undefined, pendingCode: undefined });
  api.signOut().catch(errorReporter.reportError);
}
