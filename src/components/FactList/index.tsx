import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared, Type } from '../../constants/Theme';
import type { Fact } from '../../core/describe/facts';

const LABEL_WIDTH = 76;

export function FactList({ facts }: { facts: Fact[] }) {
  const { fontScale } = useWindowDimensions();
  return facts.map(([label, text]) => (
    <View key={label} accessible style={Shared.fields}>
      <Text style={[Type.detail, { minWidth: LABEL_WIDTH * fontScale }]}>{label}</Text>
      <Text style={styles.text}>{text}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 14, fontWeight: '500', color: Colors.text, textAlign: 'left' },
});
