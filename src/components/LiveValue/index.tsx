import { StyleSheet, Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { readingText } from '../../core/describe/figures';
import type { SessionSetup } from '../../core/session';
import { useSize } from '../../hooks/useSize';
import { useWatch } from '../../hooks/useWatch';
import type { Job } from '../../services/workflows/Job';
import { FittedNumber } from '../FittedNumber';

const UNIT_WIDTH = 24;

export function LiveValue({ job, setup }: { job: Job; setup: SessionSetup }) {
  const [size, onLayout] = useSize();
  const text = useWatch(job.changed, () => readingText(job.livePoint?.value ?? null, setup));
  // Room for a minus is always kept, so that the digits do not change size as the value crosses zero.
  const length = Math.max(text.replace('-', '').length, setup.decimals + 2) + 1;
  return (
    <View accessible style={styles.row} onLayout={onLayout}>
      <FittedNumber testID="live-value" size={44} room={size ? size.width - UNIT_WIDTH : undefined} length={length}>
        {text}
      </FittedNumber>
      <Text style={Type.detail} maxFontSizeMultiplier={1.2}>
        {setup.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 4 },
});
