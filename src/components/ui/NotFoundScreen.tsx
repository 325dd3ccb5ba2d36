import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { goBack } from './navigation';
import { Screen } from './Screen';

/** `subject` is the user's word for what the link named, such as "exercise". */
export function NotFoundScreen({ subject }: { subject: string }): ReactElement {
  return (
    <Screen>
      <EmptyState title={`We can't find that ${subject}`} text="The link may be old or mistyped.">
        <Button title="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
