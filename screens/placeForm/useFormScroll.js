import { useRef } from 'react';

/**
 * Keeps the focused text field in view when the keyboard shrinks the scroll view. `nameCardProps`
 * and `noteCardProps` go on the cards that hold the fields, which receive their focus events.
 */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const focusedFieldNameRef = useRef(null);
  const nameCardOffsetRef = useRef(0);

  function revealFocusedField() {
    if (focusedFieldNameRef.current === 'name') {
      scrollViewRef.current.scrollTo({ y: nameCardOffsetRef.current });
    } else if (focusedFieldNameRef.current === 'note') {
      scrollViewRef.current.scrollToEnd();
    }
  }

  function setFocusedField(fieldName) {
    focusedFieldNameRef.current = fieldName;
  }

  function measureNameCard({ nativeEvent }) {
    nameCardOffsetRef.current = nativeEvent.layout.y;
  }

  function scrollToTop() {
    // A field that is remounted while focused reports no blur.
    setFocusedField(null);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const onBlur = () => setFocusedField(null);
  return {
    scrollProps: { ref: scrollViewRef, onLayout: revealFocusedField },
    nameCardProps: { onFocus: () => setFocusedField('name'), onBlur, onLayout: measureNameCard },
    noteCardProps: { onFocus: () => setFocusedField('note'), onBlur },
    scrollToTop,
  };
}
