import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Shared } from '../../constants/Theme';
import { useSize } from '../../hooks/useSize';
import { Footer } from '../Footer';

interface Props extends PropsWithChildren {
  footer?: ReactNode;
  /** `tight` is for a screen that must fit without scrolling, and `flush` for rows that run to the edges. */
  spacing?: 'usual' | 'tight' | 'flush';
}

/** Leaves room under a focused field for its error. */
const KEYBOARD_CLEARANCE = 56;

export function Page({ children, footer, spacing = 'usual' }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerSize, onFooterLayout] = useSize();
  return (
    <View style={Shared.fill}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE + (footerSize?.height ?? 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.grows, !footer && { paddingBottom: bottom }]}
      >
        <View style={[Shared.column, styles.grows, styles[spacing]]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} onLayout={onFooterLayout}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  usual: Shared.padded,
  tight: { padding: 10, gap: 8 },
  flush: {},
});
