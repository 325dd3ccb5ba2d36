import { isApiError } from '@/services/api/api';
import { clearMedia } from '@/stores/media/mediaActions';
import type { Runtime } from '@/stores/runtime';

/** Erases the records, tokens, media and reminders. The subscription belongs to the store. */
async function eraseLocalData(runtime: Runtime): Promise<void> {
  const { backupFileStore, reminders, tokenStore, errorReporter } = runtime.services;
  // Records first: without a plan, nothing schedules a reminder or a download again.
  runtime.records.eraseAll();
  runtime.workoutSession.setState({}, true);
  await Promise.all(
    [tokenStore.clear(), reminders.cancel(), backupFileStore.clear(), clearMedia(runtime)].map(
      (removal) => removal.catch(errorReporter.reportError),
    ),
  );
}

/**
 * Erases the local data only after the server has confirmed. A 401 is no confirmation: then a code
 * is mailed to the account's own address, for `deleteAccountWithCode`.
 * Any other failure rejects with its `ApiError`. Without an account, only local data is erased.
 */
export async function deleteAccount(runtime: Runtime): Promise<'deleted' | 'codeSent'> {
  const { api } = runtime.services;
  const { account } = runtime.records.getState();
  try {
    if (account) await api.deleteAccount();
  } catch (error) {
    if (!account || !isApiError(error, 'unauthorized')) throw error;
    await api.requestCode(account.email);
    return 'codeSent';
  }
  await eraseLocalData(runtime);
  return 'deleted';
}

/** A retry skips the code once it has signed her in, since a code works only once. */
export async function deleteAccountWithCode(
  runtime: Runtime,
  email: string,
  code: string,
): Promise<void> {
  const { api, tokenStore } = runtime.services;
  if (!tokenStore.get()) await api.verifyCode(email, code);
  await api.deleteAccount();
  await eraseLocalData(runtime);
}
