import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Theme';
import type { IconName } from '../Icon';

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface Props extends Action {
  mode?: 'contained' | 'outlined' | 'text';
  isBusy?: boolean;
  disabled?: boolean;
  isDestructive?: boolean;
  /** Shares a row's spare width with its neighbours. */
  grows?: boolean;
}

export function PillButton({ label, mode = 'contained', isBusy, isDestructive, grows, onPress, ...props }: Props) {
  return (
    <Button
      {...props}
      mode={mode}
      loading={isBusy}
      accessibilityLabel={label}
      textColor={
        isDestructive
          ? Colors.fail
          : mode === 'text'
            ? Colors.accent
            : mode === 'outlined'
              ? Colors.brandDeep
              : undefined
      }
      style={[styles.pill, mode === 'outlined' && styles.outlined, grows && styles.grows]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      onPress={() => onPress()}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 30 },
  outlined: { borderColor: Colors.brand },
  grows: { flexGrow: 1 },
  content: { minHeight: Layout.target },
  label: { fontSize: 16, fontWeight: '600', letterSpacing: 0 },
});
