import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room for one line of FieldError.
const INPUT_MARGIN = 32;

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) {
    return;
  }
  const inputBottom = input.getBoundingClientRect().bottom + INPUT_MARGIN;
  const viewport = scrollView.getBoundingClientRect();
  if (inputBottom > viewport.bottom) {
    scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
  }
}

/** Scrolls to its focused input once the keyboard has shrunk it, which only Android does natively. */
export function KeyboardAwareScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  // A multiline input grows as the user types.
  function handleContentSizeChange() {
    if (Keyboard.isVisible()) {
      revealFocusedInput(scrollViewRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={handleContentSizeChange}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
