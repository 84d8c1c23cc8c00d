import { StyleSheet, Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import { classifySize, SIZE_LABELS } from '../../core/analysis/sizeLimits';
import { readingText } from '../../core/describe/figures';
import { useWatchData } from '../../hooks/useWatch';
import type { Recording } from '../../services/workflows/Recording';
import { Notice } from '../Notice';
import { TypedEntry } from '../TypedEntry';
import { VerdictBadge } from '../VerdictBadge';

/** What single mode adds to the readout: the next position, the typed value, and the last reading's size. */
export function SingleEntry({ recording, onFinish }: { recording: Recording; onFinish(): void }) {
  const { recorder, setup } = recording;
  const { steps, sizeLimits, unit } = setup;
  const { count, last, nextDeg, isOpen } = useWatchData(recording.changed, () => ({
    count: recorder.series.length,
    last: recorder.series.last,
    nextDeg: recorder.nextStepDeg,
    isOpen: recording.takesSingles,
  }));
  const size = last && sizeLimits && classifySize(last.value, sizeLimits);

  return (
    <>
      {steps !== null && count < steps && (
        <Text style={styles.next}>
          Next position: {nextDeg}° ({count + 1} of {steps})
        </Text>
      )}
      {steps !== null && count >= steps && (
        <Notice
          tone="info"
          text={`All ${steps} positions are taken.`}
          actions={[{ label: 'Finish', onPress: onFinish }]}
        />
      )}
      {size && (
        <View style={[Shared.row, styles.centred]}>
          <Text style={Type.heading}>
            No. {count}: {readingText(last.value, setup)} {unit}
          </Text>
          <VerdictBadge testID="size-badge" outcome={size === 'good' ? 'pass' : 'fail'} label={SIZE_LABELS[size]} />
        </View>
      )}
      {setup.source === 'typed' && isOpen && (
        <TypedEntry autoFocus unit={unit} onReading={(mm) => recording.typeReading(mm)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  next: { ...Type.heading, textAlign: 'center' },
  centred: { flexWrap: 'wrap', justifyContent: 'center' },
});
