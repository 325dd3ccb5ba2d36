import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

type LinkRowProps = Omit<ComponentProps<typeof ListRow>, 'onPress'> & { href: Href };

export function LinkRow({ href, ...props }: LinkRowProps): ReactElement {
  return <ListRow {...props} onPress={() => router.navigate(href)} />;
}
