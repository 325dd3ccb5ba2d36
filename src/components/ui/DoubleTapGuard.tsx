import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

interface DoubleTapGuardProps {
  /** Changes whenever a tap replaces or moves the controls in `children`. */
  layoutKey: string | number;
  children: ReactNode;
}

/** Ignores touches just after `layoutKey` changes, so a second tap cannot hit another control. */
export function DoubleTapGuard({ layoutKey, children }: DoubleTapGuardProps): ReactElement {
  const [settledKey, setSettledKey] = useState(layoutKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(layoutKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);
  return <View style={[styles.guard, settledKey !== layoutKey && styles.blocked]}>{children}</View>;
}

const styles = StyleSheet.create({ guard: { flex: 1 }, blocked: { pointerEvents: 'none' } });
