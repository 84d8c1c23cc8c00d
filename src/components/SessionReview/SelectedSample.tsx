import { StyleSheet, Text, View } from 'react-native';
import { Shared, Type } from '../../constants/Theme';
import { exclusionOf } from '../../core/analysis/exclusions';
import { formatSeconds } from '../../core/dates';
import { readingText } from '../../core/describe/figures';
import { readingNumber } from '../../core/describe/findings';
import type { Sample, Session } from '../../core/session';
import { joinDetails } from '../../core/text';
import { IconAction } from '../IconAction';
import { PillButton } from '../PillButton';

interface Props {
  session: Session;
  sample: Sample;
  onToggle(sample: Sample): void;
  onClose(): void;
}

export function SelectedSample({ session, sample, onToggle, onClose }: Props) {
  const { index, value, tMs, angleDeg } = sample;
  const exclusion = exclusionOf(sample, session.exclusions);
  return (
    <View style={styles.strip}>
      <View accessible testID="selected-sample" style={Shared.fill}>
        <Text style={styles.value}>
          {readingText(value, session)} {session.unit}
        </Text>
        <Text style={Type.detail}>
          {joinDetails(
            `No. ${readingNumber(index)}`,
            formatSeconds(tMs),
            angleDeg !== null && `${angleDeg}°`,
            exclusion === 'arc' && 'In an excluded range',
          )}
        </Text>
      </View>
      {exclusion !== 'arc' && (
        <PillButton mode="text" label={exclusion ? 'Include' : 'Exclude'} onPress={() => onToggle(sample)} />
      )}
      <IconAction icon="close" label="Clear selection" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  value: { ...Type.figure, fontSize: 20 },
});
