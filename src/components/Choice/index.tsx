import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Type } from '../../constants/Theme';
import { Touchable } from '../Touchable';

export type Option<T> = readonly [value: T, label: string];

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One of a few. Paper's segmented buttons are too low for gloves, and too wide for six in a row. */
export function Choice<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <View style={styles.choice}>
      <Text style={Type.detail}>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(([option, text]) => (
          <Touchable
            key={text}
            role="radio"
            aria-checked={option === value}
            style={[styles.segment, option === value && styles.chosen]}
            onPress={() => onChange(option)}
          >
            <Text style={[styles.text, option === value && styles.chosenText]}>{text}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 4 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 24, backgroundColor: Colors.page },
  segment: { flexGrow: 1, paddingHorizontal: 8, borderRadius: 24 },
  chosen: { backgroundColor: Colors.brand },
  text: { fontSize: 16, fontWeight: '500', color: Colors.text },
  chosenText: { color: Colors.surface },
});
