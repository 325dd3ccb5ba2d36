import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { goBack } from '@/components/ui/navigation';

interface DiscardGuard {
  /** True while a way out of the screen waits for `discardEdits` or `keepEditing`. */
  isAsking: boolean;
  discardEdits(): void;
  keepEditing(): void;
  /** Goes back without asking, for use after a save. */
  closeScreen(): void;
}

/** Holds the Back button, Android's Back and the iOS swipe while `hasEdits` is true. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const isClosingRef = useRef(false);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    isAsking: heldAction !== undefined,
    discardEdits() {
      setHeldAction(undefined);
      if (heldAction) navigation.dispatch(heldAction);
    },
    keepEditing: () => setHeldAction(undefined),
    closeScreen() {
      // A double tap on Save, or a Retry after the user has left, must not close another screen.
      if (isClosingRef.current || !navigation.isFocused()) return;
      isClosingRef.current = true;
      goBack();
    },
  };
}
