import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';

interface DismissalProps {
  ref: RefObject<TrueSheet | null>;
  onWillDismiss(): void;
}

/**
 * Returns the props that dismiss a `TrueSheet` when the caller unmounts. Android does that itself.
 * On iOS the native view is recycled while presented, and the sheet would stay on screen, frozen.
 */
export function useDismissOnUnmount(): DismissalProps {
  const ref = useRef<TrueSheet>(null);
  const isDismissedRef = useRef(false);

  // A layout effect's cleanup runs while the native view still has its tag.
  useLayoutEffect(() => {
    const sheet = ref.current;
    return () => {
      if (Platform.OS === 'ios' && !isDismissedRef.current) void sheet?.dismiss();
    };
  }, []);

  return {
    ref,
    onWillDismiss() {
      isDismissedRef.current = true;
    },
  };
}
