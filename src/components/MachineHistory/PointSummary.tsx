import { Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { verdictOf } from '../../core/analysis/verdict';
import { angleText, lengthText, tirText } from '../../core/describe/figures';
import { remarksOn } from '../../core/describe/findings';
import { formatDay } from '../../core/dates';
import { getLatestSessions, type MeasuringPoint } from '../../core/machine';
import { STAGE_LABELS, type Session } from '../../core/session';
import { joinDetails } from '../../core/text';
import type { Display } from '../../core/units';
import { useNavigator } from '../../hooks/useNavigator';
import { DataTable } from '../DataTable';

const stageOf = ({ stage }: Session) => (stage ? STAGE_LABELS[stage] : 'Latest');

export function PointSummary({ point, display }: { point: MeasuringPoint; display: Display }) {
  const navigation = useNavigator();
  const runs = getLatestSessions(point);
  const rows = runs.map((session) => {
    const verdict = verdictOf(session);
    const figures = [
      tirText(session, display),
      lengthText(session.eccentricity, display),
      angleText(session.highSpotDeg),
    ];
    return {
      cells: [
        ...[stageOf(session), ...figures].map((text) => ({ text })),
        { text: verdict?.label ?? '', outcome: verdict?.outcome },
      ],
      onPress: () => navigation.push('SessionReview', { sessionId: session.id }),
    };
  });

  return (
    <View testID="point-summary">
      <Text style={Type.subheading}>{point.name}</Text>
      <DataTable headings={['Stage', 'TIR', 'Ecc.', 'High spot', 'Verdict']} rows={rows} />
      {runs.map((session) => (
        <Text key={session.id} style={Type.caption}>
          {stageOf(session)}: {joinDetails(formatDay(session.startedAt), ...remarksOn(session))}
        </Text>
      ))}
    </View>
  );
}
