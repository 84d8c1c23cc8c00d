import { StyleSheet, Text, View } from 'react-native';
import { Type } from '../../constants/Theme';
import { sheetVerdict } from '../../core/analysis/verdict';
import { FORMULAS, OVER_NOTE, RESULT_KEYS } from '../../core/crankshaft/sheetText';
import { limitText } from '../../core/describe/figures';
import { deflectionPlot, PLANES } from '../../core/plot/deflectionPlot';
import type { CrankSession } from '../../core/session';
import { joinDetails } from '../../core/text';
import { useNavigator } from '../../hooks/useNavigator';
import type { ReviewedSession } from '../../services/workflows/OpenSession';
import { Card } from '../Card';
import { Page } from '../Page';
import { PillButton } from '../PillButton';
import { Plot } from '../Plot';
import { SheetTable } from '../SheetTable';
import { Caveats, VerdictBadge } from '../VerdictBadge';
import { ExportActions } from './ExportActions';
import { RecordCards } from './RecordCards';

export function CrankshaftReview({ run, session }: { run: ReviewedSession; session: CrankSession }) {
  const navigation = useNavigator();
  const { outcome, label, caveats } = sheetVerdict(session.sheet);
  const openSheet = () => navigation.replace('Crankshaft', { sessionId: session.id });

  return (
    <Page footer={<ExportActions run={run} />}>
      <Card title={joinDetails(session.machineId, session.name)}>
        <View style={styles.verdict}>
          <VerdictBadge outcome={outcome} label={label} />
          <Text style={Type.detail}>{limitText(session)}</Text>
          <Caveats caveats={caveats} />
        </View>
        {session.state !== 'complete' && <PillButton label="Continue Sheet" onPress={openSheet} />}
        <SheetTable session={session} results={RESULT_KEYS} />
        <Text style={Type.caption}>
          Values in {session.unit}. {FORMULAS} {OVER_NOTE}
        </Text>
      </Card>
      {PLANES.map(({ plane, title }) => (
        <Card key={plane} title={title}>
          <Plot label={title} draw={(width) => deflectionPlot(session, run.previous, plane, { width, height: 190 })} />
        </Card>
      ))}
      <Card
        title={`Readings (${session.unit})`}
        accessory={<PillButton mode="text" label="Open Sheet" onPress={openSheet} />}
      >
        <SheetTable session={session} showsReadings />
      </Card>
      <RecordCards run={run} />
    </Page>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: 4 },
});
