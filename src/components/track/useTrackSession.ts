import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import type { TrackSession } from '@/stores/track/trackSession';

/** Keeps a session open, and the screen awake, for as long as the component is mounted. */
export function useTrackSession<Session extends Pick<TrackSession, 'open'>>(
  createSession: () => Session,
): Session {
  const [session] = useState(createSession);
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => session.open(), [session]);
  return session;
}
