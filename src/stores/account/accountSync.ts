import type { Runtime } from '@/stores/runtime';

/** Keeps `runtime.account` in step with the token store. */
export function startAccountSync({ account, records, services }: Runtime): () => void {
  const { tokenStore, errorReporter } = services;
  const unsubscribe = tokenStore.subscribe(() =>
    account.setState({ hasTokens: tokenStore.get() !== undefined }),
  );
  // The iOS keychain survives a reinstall, and the records do not.
  if (!records.getState().account) tokenStore.clear().catch(errorReporter.reportError);
  return unsubscribe;
}
