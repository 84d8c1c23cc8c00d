import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseLength } from '../../core/forms/fields';
import type { Unit } from '../../core/units';
import { LengthField } from '../LengthField';
import { PillButton } from '../PillButton';

interface Props {
  unit: Unit;
  autoFocus: boolean;
  onReading(mm: number): void;
}

/** For a person, or for a gauge that acts as a keyboard: a value, then Enter. The field keeps the focus. */
export function TypedEntry({ unit, autoFocus, onReading }: Props) {
  const [{ text, error }, show] = useState<{ text: string; error?: string }>({ text: '' });
  // A keyboard gauge sends Enter sooner than React draws the last digit, so the state could be a digit short.
  const latest = useRef('');

  function type(typed: string) {
    latest.current = typed;
    show({ text: typed });
  }

  function add() {
    const typed = latest.current;
    const { value, error: problem } = parseLength(typed, unit);
    // Even refused text is cleared, or a keyboard gauge's next value would be joined to it.
    latest.current = '';
    show({ text: '', error: problem && (typed.trim() ? `“${typed}” was not added. ${problem}` : problem) });
    if (value !== undefined) onReading(value);
  }

  return (
    <View style={styles.row}>
      <LengthField
        grows
        isSigned
        label="Reading"
        unit={unit}
        value={text}
        error={error}
        autoFocus={autoFocus}
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={add}
      />
      <View style={styles.add}>
        <PillButton label="Add" onPress={add} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  add: { paddingTop: 8 },
});
