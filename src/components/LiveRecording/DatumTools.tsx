import { StyleSheet, Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { datumText } from '../../core/describe/facts';
import { useWatchData } from '../../hooks/useWatch';
import type { Recording } from '../../services/workflows/Recording';
import { ToolButton } from '../ToolButton';

/** Zero, the 0° mark and the sign, which can be set only until the first sample. */
export function DatumTools({ recording }: { recording: Recording }) {
  const { intake, setup } = recording;
  const state = useWatchData(recording.changed, () => {
    const { livePoint, hasReadings } = recording;
    return hasReadings
      ? null
      : { datum: intake.datum, hasValue: livePoint !== null, hasAngle: typeof livePoint?.angleDeg === 'number' };
  });
  if (!state) return null;

  const { datum, hasValue, hasAngle } = state;
  const summary = datumText(datum, setup);
  const hasGauge = setup.source !== 'typed';
  return (
    <View>
      <View style={styles.tools}>
        {hasGauge && (
          <ToolButton
            label="Zero"
            disabled={!hasValue}
            onPress={() => recording.setDatum({ zeroMm: recording.rawPoint?.value ?? null })}
          />
        )}
        {hasGauge && setup.steps === null && (
          <ToolButton
            label="Set 0° here"
            disabled={!hasAngle}
            onPress={() => recording.setDatum({ markDeg: recording.rawPoint?.angleDeg ?? null })}
          />
        )}
        <ToolButton
          label="Reverse sign"
          isOn={datum.reversed}
          onPress={() => recording.setDatum({ reversed: !datum.reversed })}
        />
      </View>
      {summary !== '' && <Text style={styles.summary}>{summary}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  summary: { ...Type.caption, textAlign: 'center' },
});
