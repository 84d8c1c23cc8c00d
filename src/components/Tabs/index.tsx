import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Touchable } from '../Touchable';

interface Props<T> {
  tabs: readonly T[];
  value: T;
  onChange(tab: NoInfer<T>): void;
}

export function Tabs<T extends string>({ tabs, value, onChange }: Props<T>) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          style={[styles.tab, tab === value && styles.open]}
          onPress={() => onChange(tab)}
        >
          <Text style={[styles.text, tab === value && styles.openText]}>{tab}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: Colors.surface },
  tab: { flex: 1, borderBottomWidth: 3, borderColor: Colors.band },
  open: { borderColor: Colors.brand },
  text: { fontSize: 16, fontWeight: '600', color: Colors.muted },
  openText: { color: Colors.brand },
});
