import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Type } from '../../constants/Theme';

const BAR_FLOORS_DBM = [-100, -85, -72, -60];

export function SignalBars({ rssi }: { rssi: number | null }) {
  if (rssi === null) return null;
  return (
    <View style={styles.signal}>
      <View style={styles.bars}>
        {BAR_FLOORS_DBM.map((floor, at) => (
          <View key={floor} style={[styles.bar, { height: 6 + at * 4 }, rssi >= floor && styles.lit]} />
        ))}
      </View>
      <Text style={styles.figure}>{rssi} dBm</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  signal: { alignItems: 'center', gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 1, backgroundColor: Colors.rule },
  lit: { backgroundColor: Colors.text },
  figure: { ...Type.caption, fontVariant: ['tabular-nums'] },
});
