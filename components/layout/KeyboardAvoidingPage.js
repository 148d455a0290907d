import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-height view that ends at the keyboard. It misses a keyboard that opened before it mounted. */
export function KeyboardAvoidingPage(props) {
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, so the offset cancels the children's padding that clears it.
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}
