import { type RefObject, useEffect } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

import { SPACING } from '@app/theme/tokens';

interface Scrollable {
  scrollTo(position: { y: number }): void;
}

/** A bottom sheet shrinks above the keyboard, but does not scroll to the focused input. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Scrollable | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y) => scrollRef.current?.scrollTo({ y: y - SPACING.xl }),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
