import type { ReactElement } from 'react';

import { SignInFlow } from '@/components/account/SignInFlow';
import { goBack } from '@/components/ui/navigation';

export default function SignInRoute(): ReactElement {
  return <SignInFlow onDone={goBack} onBack={goBack} />;
}
