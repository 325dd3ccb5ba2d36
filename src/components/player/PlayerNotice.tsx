import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/track/NoticeBanner';

import { usePlayerController } from './usePlayer';
import { usePlayerNotice } from './usePlayerNotice';

export function PlayerNotice(): ReactElement | null {
  const controller = usePlayerController();
  const kind = usePlayerNotice();
  return kind ? <NoticeBanner kind={kind} wording="counted" controls={controller} /> : null;
}
