import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Shared } from '../../constants/Theme';

/** A screen's main actions, within reach of the thumb and clear of the home bar. */
export function Footer({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={[Shared.column, Shared.wrap, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: Colors.surface, borderTopWidth: StyleSheet.hairlineWidth, borderColor: Colors.rule },
  actions: { paddingHorizontal: 14, paddingVertical: 10 },
});
