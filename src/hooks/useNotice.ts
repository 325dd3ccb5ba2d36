import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** State for the outcome of an action. It is cleared when the screen loses the focus. */
export function useNotice<Notice>(): [Notice | undefined, (notice: Notice | undefined) => void] {
  const [notice, setNotice] = useState<Notice>();
  useFocusEffect(useCallback(() => () => setNotice(undefined), []));
  return [notice, setNotice];
}
