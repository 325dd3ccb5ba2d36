import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ApiErrorCode } from '@/services/api/api';

import type { ApiFailure } from './useApiRequest';
import { formatWait } from '../../../server/src/common/formatWait';

function describeFailure(
  code: ApiErrorCode,
  waitSeconds?: number,
): { title: string; advice: string } {
  const waitText = `Try again ${waitSeconds ? `in ${formatWait(waitSeconds)}` : 'later'}.`;
  switch (code) {
    case 'unreachable':
      return { title: "Can't reach the server", advice: 'Check your connection and retry.' };
    case 'email_locked':
      return { title: 'Too many wrong codes', advice: `${waitText} You'll need a new code.` };
    case 'rate_limited':
      return { title: 'Please wait a little', advice: waitText };
    case 'mail_unavailable':
      return {
        title: "We couldn't send the e-mail",
        advice: 'Check the address, or retry shortly.',
      };
    default:
      return { title: 'Something went wrong', advice: 'Please retry in a moment.' };
  }
}

/** Whether a code may be in her inbox although the request for one has failed. */
export function mayHaveCode({ error }: ApiFailure): boolean {
  return ['rate_limited', 'unreachable', 'mail_unavailable'].includes(error.code);
}

interface ApiFailureBannerProps {
  failure: ApiFailure;
  /** What the failure means for the user; it comes before the advice. */
  consequence?: string;
  onRetry: () => void;
  /** Other ways forward, as link buttons. */
  children?: ReactNode;
}

export function ApiFailureBanner({
  failure: { error, waitSeconds },
  consequence,
  onRetry,
  children,
}: ApiFailureBannerProps): ReactElement {
  const { title, advice } = describeFailure(error.code, waitSeconds);
  const { advice: initialAdvice } = describeFailure(error.code, error.retryAfterSeconds);
  const prefix = consequence ? `${consequence} ` : '';
  const canRetryNow = waitSeconds === undefined;
  return (
    <Banner
      tone="error"
      title={title}
      text={prefix + advice}
      announcement={`${title}. ${prefix}${initialAdvice}`}
    >
      {(children || canRetryNow) && (
        <>
          {children}
          {canRetryNow && <Button title="Retry" variant="link" onPress={onRetry} />}
        </>
      )}
    </Banner>
  );
}
