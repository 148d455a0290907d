import { useRef } from 'react';

/**
 * Scrolls the focused name's card to the top when the keyboard shrinks the scroll view, so that its
 * suggestions are visible too. `nameCardProps` go on that card, which receives the focus events.
 */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const isNameFocusedRef = useRef(false);
  const nameCardOffsetRef = useRef(0);

  function revealNameCard() {
    if (isNameFocusedRef.current) {
      scrollViewRef.current.scrollTo({ y: nameCardOffsetRef.current });
    }
  }

  function setNameFocused(isFocused) {
    isNameFocusedRef.current = isFocused;
  }

  function measureNameCard({ nativeEvent }) {
    nameCardOffsetRef.current = nativeEvent.layout.y;
  }

  function scrollToTop() {
    // A field that is remounted while focused reports no blur.
    setNameFocused(false);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return {
    scrollProps: { ref: scrollViewRef, onLayout: revealNameCard },
    nameCardProps: {
      onFocus: () => setNameFocused(true),
      onBlur: () => setNameFocused(false),
      onLayout: measureNameCard,
    },
    scrollToTop,
  };
}
