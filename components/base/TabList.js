import { Platform, View } from 'react-native';

// iOS maps neither `tablist` nor `tab` to a trait; VoiceOver takes the children of a `tabbar` as tabs.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls with the role `tab`. Flattening would detach them from it. */
export function TabList(props) {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
