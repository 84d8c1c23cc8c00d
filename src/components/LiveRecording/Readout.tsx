import { useMemo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Layout, Shared, Type } from '../../constants/Theme';
import { formatDuration } from '../../core/dates';
import { angleText } from '../../core/describe/figures';
import { dialScaleFor } from '../../core/plot/dial';
import { turnRing } from '../../core/plot/turnRing';
import { useWatch } from '../../hooks/useWatch';
import type { Recording } from '../../services/workflows/Recording';
import { Dial } from '../Dial';
import { DrawingView } from '../DrawingView';
import { FigureRow } from '../FigureRow';
import { LiveValue } from '../LiveValue';

const RING_SIDE = 82;

function Angle({ recording }: { recording: Recording }) {
  const { changed, recorder } = recording;
  const angleDeg = useWatch(changed, () => recorder.nextStepDeg ?? recording.livePoint?.angleDeg ?? null);
  const bins = useWatch(changed, () => recorder.series.degrees);
  const measured = useWatch(changed, () => bins.size);
  const degrees = useMemo(() => (measured > 0 ? bins.list() : []), [bins, measured]);
  return (
    <View accessible>
      <DrawingView drawing={turnRing(degrees, angleDeg, RING_SIDE)} />
      <View style={styles.inRing}>
        <Text testID="live-angle" allowFontScaling={false} style={styles.angle}>
          {angleText(angleDeg)}
        </Text>
        <Text allowFontScaling={false} style={Type.caption}>
          Angle
        </Text>
      </View>
    </View>
  );
}

function Extent({ recording: { changed, recorder } }: { recording: Recording }) {
  const count = useWatch(changed, () => String(recorder.series.length));
  const duration = useWatch(changed, () => formatDuration(recorder.elapsedMs));
  return (
    <View style={Shared.fill}>
      <FigureRow size={20} figures={[{ id: 'count', label: 'Samples', text: count }]} />
      <FigureRow size={20} figures={[{ id: 'duration', label: 'Time', text: duration }]} />
    </View>
  );
}

export function Readout({ recording }: { recording: Recording }) {
  const { width, height } = useWindowDimensions();
  const dialSide = Math.round(Math.min(Math.min(width, Layout.widestPage) * 0.44, height * 0.21));
  return (
    <View style={Shared.row}>
      <Dial job={recording} scale={dialScaleFor(recording.setup)} side={dialSide} />
      <View style={styles.numbers}>
        <LiveValue job={recording} setup={recording.setup} />
        <View style={Shared.row}>
          <Angle recording={recording} />
          <Extent recording={recording} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  numbers: { flex: 1, gap: 10, maxWidth: 220, marginHorizontal: 'auto' },
  inRing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  angle: { ...Type.figure, fontSize: 20 },
});
