import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Theme';

export function SectionBand({ label, count }: { label: string; count: number }) {
  return (
    <Text role="heading" style={styles.band}>
      {label}: {count}
    </Text>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: Layout.margin,
    paddingVertical: 12,
    backgroundColor: Colors.band,
    color: Colors.text,
    fontSize: 14,
    fontWeight: '700',
  },
});
