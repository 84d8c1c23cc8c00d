import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  icon: IconName;
  isMain?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({ label, icon, isMain, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <View style={[styles.disc, isMain && styles.main]}>
        <Icon name={icon} size={32} color={isMain ? Colors.surface : Colors.brand} />
      </View>
      <Text style={styles.caption} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 2, justifyContent: 'flex-start' },
  disc: { padding: 12, borderRadius: 30, borderWidth: 2, borderColor: Colors.brand, backgroundColor: Colors.surface },
  main: { backgroundColor: Colors.brand },
  caption: { fontSize: 14, fontWeight: '700', color: Colors.text },
});
