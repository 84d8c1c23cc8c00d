import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { verdictOf } from '../../core/analysis/verdict';
import { formatMoment } from '../../core/dates';
import { stationText } from '../../core/describe/facts';
import { tirText } from '../../core/describe/figures';
import { remarksOn } from '../../core/describe/findings';
import type { Session } from '../../core/session';
import { countOf, joinDetails } from '../../core/text';
import { ListRow } from '../ListRow';
import { OUTCOME_LOOKS } from '../VerdictBadge';

interface Props {
  session: Session;
  accessory?: ReactNode;
  onPress(): void;
}

function headline(session: Session) {
  if (session.sheet) return ['Deflection', countOf(session.sheet.readings.length, 'crank')];
  if (session.sizeLimits) return ['Size limits', countOf(session.includedCount, 'part')];
  return ['TIR', `${tirText(session)} ${session.unit}`];
}

export function SessionRow({ session, ...props }: Props) {
  const verdict = verdictOf(session);
  const { icon, color } = OUTCOME_LOOKS[verdict?.outcome ?? 'unfinished'];
  const [caption, figure] = headline(session);
  return (
    <ListRow
      {...props}
      testID="session-row"
      icon={icon}
      iconColor={color}
      title={session.machineId || session.name}
      details={[
        joinDetails(session.machineId && session.name, stationText(session)),
        formatMoment(session.startedAt),
        ...remarksOn(session),
      ]}
      trailing={
        <View style={styles.result}>
          <Text style={Type.caption}>{caption}</Text>
          <Text style={styles.figure}>{figure}</Text>
          <Text style={[styles.verdict, { color }]}>{verdict?.label}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', marginRight: -6 },
  figure: { ...Type.figure, fontSize: 16 },
  verdict: { fontSize: 12, fontWeight: '700' },
});
