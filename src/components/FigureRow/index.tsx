import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import type { Figure } from '../../core/describe/figures';
import { useSize } from '../../hooks/useSize';
import { FittedNumber } from '../FittedNumber';

interface Props {
  figures: Figure[];
  size?: number;
}

type CellProps = Figure & { size: number; room: number | undefined; length: number };

const Cell = memo(function Cell({ id, label, text, unit, ...fit }: CellProps) {
  return (
    <View accessible style={styles.cell}>
      <FittedNumber testID={`stat-${id}`} {...fit}>
        {text}
      </FittedNumber>
      <Text style={styles.caption} maxFontSizeMultiplier={1.3}>
        {unit ? `${label} (${unit})` : label}
      </Text>
    </View>
  );
});

export function FigureRow({ figures, size = 30 }: Props) {
  const [row, onLayout] = useSize();
  const room = row ? row.width / figures.length - 4 : undefined;
  const length = Math.max(...figures.map(({ text }) => text.length));
  return (
    <View style={styles.row} onLayout={onLayout}>
      {figures.map((figure) => (
        <Cell key={figure.id} {...figure} size={size} room={room} length={length} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  caption: { ...Type.detail, textAlign: 'center' },
});
