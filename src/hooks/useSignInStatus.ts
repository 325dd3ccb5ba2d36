import { useStore } from 'zustand';

import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

/** `expired`: the phone knows the account, but the server no longer accepts its tokens. */
export type SignInStatus = 'signedIn' | 'signedOut' | 'expired';

export function useSignInStatus(): SignInStatus {
  const hasAccount = useRecords((records) => records.account !== undefined);
  const hasTokens = useStore(useRuntime().account, (state) => state.hasTokens);
  if (!hasAccount) return 'signedOut';
  return hasTokens ? 'signedIn' : 'expired';
}
