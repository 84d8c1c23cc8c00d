import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { useRuntime } from '../../context/RuntimeContext';
import type { LoggedLine } from '../../core/adapter/Feed';
import { describeLine, visibleText } from '../../core/adapter/monitorText';
import { useGauge } from '../../hooks/useGauge';
import { useTask } from '../../hooks/useTask';
import type { Runtime } from '../../services/runtime';
import { exportMonitorLog } from '../../services/workflows/exports';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';
import { Page } from '../Page';
import { PillButton } from '../PillButton';
import { statusText } from '../SourceCard';

const REDRAW_MS = 500;
const SHOWN_LINES = 60;

const snapshot = ({ gauge: { feed }, clock }: Runtime) => ({
  lines: feed.log.slice(-SHOWN_LINES).reverse(),
  figures: [
    { id: 'rate', label: 'Lines a second', text: feed.quality.getLinesPerSecond(clock.now()).toFixed(1) },
    { id: 'lines', label: 'Lines', text: String(feed.quality.totalLines) },
    { id: 'bad', label: 'Bad lines', text: String(feed.quality.totalBad) },
  ],
});

const Line = memo(function Line({ line }: { line: LoggedLine }) {
  return (
    <View>
      <Text style={styles.raw}>{visibleText(line.raw)}</Text>
      <Text style={[styles.meaning, line.parsed.kind === 'bad' && styles.bad]}>{describeLine(line)}</Text>
    </View>
  );
});

/** The gauge's lines, newest first, with how each was read. */
export function LineMonitor() {
  const runtime = useRuntime();
  const gauge = useGauge();
  const sharing = useTask('Could not share the lines');
  const [isFrozen, setFrozen] = useState(false);
  const [shown, setShown] = useState(() => snapshot(runtime));

  useEffect(() => {
    if (!isFrozen) return runtime.clock.after(REDRAW_MS, () => setShown(snapshot(runtime)));
  }, [runtime, isFrozen, shown]);

  const share = async () => runtime.outbox.share(await exportMonitorLog(runtime));
  const footer = (
    <>
      <PillButton grows mode="outlined" label={isFrozen ? 'Follow' : 'Freeze'} onPress={() => setFrozen(!isFrozen)} />
      <PillButton grows label="Share" icon="share-variant" isBusy={sharing.isBusy} onPress={() => sharing.run(share)} />
    </>
  );
  return (
    <Page footer={footer}>
      <Card title={gauge.device?.name ?? 'No gauge'} hint={statusText(gauge)}>
        <FigureRow figures={shown.figures} />
      </Card>
      <View tabIndex={0} style={styles.terminal}>
        {shown.lines.length === 0 && (
          <Text style={styles.meaning}>
            No line has arrived yet. Move the plunger, or press the gauge’s data button.
          </Text>
        )}
        {shown.lines.map((line) => (
          <Line key={line.number} line={line} />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  terminal: { flexGrow: 1, padding: 14, gap: 10, borderRadius: 15, backgroundColor: Colors.text },
  raw: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14, color: Colors.surface },
  meaning: { fontSize: 14, color: Colors.faint },
  bad: { color: Colors.cautionTint, fontWeight: '700' },
});
