import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout, Shared, Type } from '../../constants/Theme';
import { exclusionOf } from '../../core/analysis/exclusions';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { classifySize, SIZE_LABELS } from '../../core/analysis/sizeLimits';
import { formatSeconds } from '../../core/dates';
import { angleText, readingText } from '../../core/describe/figures';
import { readingNumber } from '../../core/describe/findings';
import type { Sample } from '../../core/session';
import { CheckBox } from '../CheckBox';
import { IconAction } from '../IconAction';

/** A list lays out every item that it is given, so a long recording is handed over a page at a time. */
const PAGE_ROWS = 2000;

export function ReadingsTable({ run, onToggle }: { run: MeasuredSession; onToggle(sample: Sample): void }) {
  const { session } = run;
  const { all } = run.measurement;
  const [from, setFrom] = useState(0);
  const to = Math.min(all.length, from + PAGE_ROWS);
  const lastFrom = Math.floor((all.length - 1) / PAGE_ROWS) * PAGE_ROWS;
  const samples = useMemo(() => all.slice(from, to), [all, from, to]);

  const cells = (texts: (string | number)[], style: object | false) =>
    texts.map((text, at) => (
      <Text key={at} maxFontSizeMultiplier={1.15} style={[styles.cell, at === 1 && styles.value, style]}>
        {text}
      </Text>
    ));

  function row(sample: Sample) {
    const { index, value, tMs, angleDeg, trigger } = sample;
    const exclusion = exclusionOf(sample, session.exclusions);
    const size = session.sizeLimits && classifySize(value, session.sizeLimits);
    const third = size ? SIZE_LABELS[size] : angleText(angleDeg);
    return (
      <View testID="reading-row" style={styles.row}>
        {cells(
          [readingNumber(index), readingText(value, session), third, formatSeconds(tMs), trigger],
          exclusion ? styles.excluded : size !== null && size !== 'good' && styles.out,
        )}
        <CheckBox
          label={`Include reading ${readingNumber(index)}`}
          isChecked={!exclusion}
          disabled={exclusion === 'arc'}
          onPress={() => onToggle(sample)}
        />
      </View>
    );
  }

  return (
    <View style={[Shared.fill, Shared.column]}>
      <View style={[styles.row, styles.head]}>
        {cells(['No.', session.unit, session.sizeLimits ? 'Size' : 'Angle', 'Time', 'Trigger'], styles.heading)}
        <Text maxFontSizeMultiplier={1.15} style={[styles.heading, styles.use]}>
          Use
        </Text>
      </View>
      <FlashList key={from} data={samples} extraData={session} renderItem={({ item }) => row(item)} />
      {all.length > PAGE_ROWS && (
        <View style={styles.row}>
          <IconAction icon="page-first" label="First page" disabled={from === 0} onPress={() => setFrom(0)} />
          <IconAction
            icon="chevron-left"
            label="Previous page"
            disabled={from === 0}
            onPress={() => setFrom(from - PAGE_ROWS)}
          />
          <Text style={styles.range}>
            {from + 1} to {to} of {all.length}
          </Text>
          <IconAction icon="chevron-right" label="Next page" disabled={from === lastFrom} onPress={() => setFrom(to)} />
          <IconAction
            icon="page-last"
            label="Last page"
            disabled={from === lastFrom}
            onPress={() => setFrom(lastFrom)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: Colors.rule,
    backgroundColor: Colors.surface,
  },
  head: { paddingVertical: 12, backgroundColor: Colors.band },
  cell: { flex: 1, fontSize: 14, color: Colors.text, fontVariant: ['tabular-nums'], textAlign: 'right' },
  value: { flex: 1.4, fontWeight: '700' },
  heading: { fontSize: 14, fontWeight: '700', color: Colors.text },
  use: { width: Layout.target, textAlign: 'center' },
  excluded: { color: Colors.muted, textDecorationLine: 'line-through' },
  out: { color: Colors.fail },
  range: { ...Type.detail, flex: 1, textAlign: 'center' },
});
