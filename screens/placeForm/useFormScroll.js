import { useRef } from 'react';

/** Keeps the note, which is the last field, in view when the keyboard shrinks the scroll view. */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const isNoteFocusedRef = useRef(false);

  function revealFocusedNote() {
    if (isNoteFocusedRef.current) {
      scrollViewRef.current.scrollToEnd();
    }
  }

  function setNoteFocused(isFocused) {
    isNoteFocusedRef.current = isFocused;
  }

  return {
    scrollProps: { ref: scrollViewRef, onLayout: revealFocusedNote },
    noteFocusProps: { onFocus: () => setNoteFocused(true), onBlur: () => setNoteFocused(false) },
    scrollToTop: () => scrollViewRef.current?.scrollTo({ y: 0 }),
  };
}
