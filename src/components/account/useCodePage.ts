import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import {
  clearPendingCode,
  findLivePendingCode,
  savePendingCode,
} from '@/stores/account/pendingCode';
import type { PendingCode } from '@/types/account';

const CODE_PAGE_ROUTES: Record<PendingCode['purpose'], Href> = {
  signIn: '/sign-in',
  deleteAccount: '/settings/delete-account',
};

interface CodePage {
  /** The address that a code was mailed to. Undefined while the code page is closed. */
  recipient?: string;
  /** Also called for a new code, which restarts the time for which the page is restored. */
  openCodePage(recipient: string): void;
  closeCodePage(): void;
}

/** The code page of a flow. The system may end the app while she reads her mail, so it is stored. */
export function useCodePage(purpose: PendingCode['purpose']): CodePage {
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState(() => {
    const pendingCode = findLivePendingCode(runtime);
    return pendingCode?.purpose === purpose ? pendingCode.email : undefined;
  });

  return {
    recipient,
    openCodePage(email) {
      savePendingCode(runtime, email, purpose);
      setRecipient(email);
    },
    closeCodePage() {
      clearPendingCode(runtime);
      setRecipient(undefined);
    },
  };
}

/** At launch, opens the route whose code page was showing. Onboarding resumes by its own draft. */
export function useCodePageRestoration(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const pendingCode = findLivePendingCode(runtime);
    if (pendingCode) router.navigate(CODE_PAGE_ROUTES[pendingCode.purpose]);
  }, [runtime]);
}
