import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import type { Outcome } from '../../core/analysis/verdict';
import { Touchable } from '../Touchable';
import { OUTCOME_LOOKS } from '../VerdictBadge';

export interface TableCell {
  text: string;
  outcome?: Outcome;
  isHighlighted?: boolean;
  testID?: string;
}

interface Props {
  headings: string[];
  rows: { cells: TableCell[]; onPress?(): void }[];
}

const CHARACTER_WIDTH = 7;

/** A table of short figures, which scrolls sideways sooner than cut one off. */
export function DataTable({ headings, rows }: Props) {
  const { fontScale } = useWindowDimensions();
  const columns = headings.map((heading, at) => {
    const characters = Math.max(heading.length, ...rows.map(({ cells }) => cells[at].text.length));
    return { width: characters * CHARACTER_WIDTH * fontScale + 2 };
  });
  const drawCells = (cells: TableCell[]) =>
    cells.map(({ text, outcome, isHighlighted, testID }, at) => (
      <Text
        key={at}
        testID={testID}
        style={[
          styles.cell,
          columns[at],
          outcome && [styles.bold, { color: OUTCOME_LOOKS[outcome].color }],
          isHighlighted && styles.highlighted,
        ]}
      >
        {text}
      </Text>
    ));

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      <View style={styles.row}>
        {headings.map((heading, at) => (
          <Text key={heading} style={[styles.cell, styles.bold, columns[at]]}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map(({ cells, onPress }, at) =>
        onPress ? (
          <Touchable key={at} style={[styles.row, styles.ruled]} onPress={onPress}>
            {drawCells(cells)}
          </Touchable>
        ) : (
          <View key={at} style={[styles.row, styles.ruled]}>
            {drawCells(cells)}
          </View>
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: Colors.rule },
  cell: {
    flexGrow: 1,
    paddingVertical: 8,
    fontSize: 12,
    color: Colors.text,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  bold: { fontWeight: '700' },
  highlighted: { borderRadius: 8, overflow: 'hidden', backgroundColor: Colors.brand, color: Colors.surface },
});
