import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for the `tab` role. VoiceOver reads the children of a `tabbar` as tabs. */
export function TabList(props: ViewProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <View accessibilityRole="tabbar" collapsable={false} {...props} />
  ) : (
    <View role="tablist" {...props} />
  );
}
