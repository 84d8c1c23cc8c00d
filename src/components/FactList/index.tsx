import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared, Type } from '../../constants/Theme';
import type { Fact } from '../../core/describe/facts';

export function FactList({ facts }: { facts: Fact[] }) {
  return facts.map(([label, text]) => (
    <View key={label} accessible style={Shared.fields}>
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.text}>{text}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  label: { ...Type.detail, minWidth: 80 },
  text: { flex: 1, fontSize: 14, fontWeight: '500', color: Colors.text, textAlign: 'left' },
});
