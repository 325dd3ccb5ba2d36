import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatWait } from '@/engines/account/formatWait';
import type { ApiError } from '@/services/api/api';

function describeFailure({ code, retryAfterSeconds }: ApiError): { title: string; text: string } {
  const waitText = `Try again ${retryAfterSeconds ? `in ${formatWait(retryAfterSeconds)}` : 'later'}.`;
  switch (code) {
    case 'unreachable':
      return { title: "Can't reach the server", text: 'Check your connection and retry.' };
    case 'email_locked':
      return { title: 'Too many wrong codes', text: `${waitText} You'll need a new code.` };
    case 'rate_limited':
      return { title: 'Please wait a little', text: waitText };
    case 'mail_unavailable':
      return { title: "We couldn't send the e-mail", text: 'Check the address, or retry shortly.' };
    default:
      return { title: 'Something went wrong', text: 'Please retry in a moment.' };
  }
}

interface ApiFailureBannerProps {
  error: ApiError;
  /** What the failure means for the user; it comes before the advice. */
  consequence?: string;
  onRetry: () => void;
  /** Other ways forward, as link buttons. */
  children?: ReactNode;
}

export function ApiFailureBanner({
  error,
  consequence,
  onRetry,
  children,
}: ApiFailureBannerProps): ReactElement {
  const { title, text } = describeFailure(error);
  const canRetryNow = error.retryAfterSeconds === undefined;
  return (
    <Banner tone="error" title={title} text={consequence ? `${consequence} ${text}` : text}>
      {(children || canRetryNow) && (
        <>
          {children}
          {canRetryNow && <Button title="Retry" variant="link" onPress={onRetry} />}
        </>
      )}
    </Banner>
  );
}
