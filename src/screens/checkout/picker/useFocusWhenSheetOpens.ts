import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns the ref of an input that gets the focus once the enclosing sheet is open. `autoFocus`
 * would raise the keyboard during the opening animation, while the input is still off screen.
 */
export function useFocusWhenSheetOpens(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isOpen) => {
      if (isOpen) scheduleOnRN(setHasOpened, true);
    },
    [animatedIndex],
  );
  useEffect(() => {
    if (isEnabled && hasOpened) inputRef.current?.focus();
  }, [isEnabled, hasOpened]);

  return inputRef;
}
