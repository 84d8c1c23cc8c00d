import { StyleSheet } from 'react-native';
import { useWatch } from '../../hooks/useWatch';
import { recordingWarnings } from '../../services/workflows/notices';
import type { Recording } from '../../services/workflows/Recording';
import { Card } from '../Card';
import { DemoBanner } from '../DemoBanner';
import { JobNotices } from '../JobNotices';
import { LinePlot } from '../LinePlot';
import { Page } from '../Page';
import { SessionFigures } from '../SessionFigures';
import { Controls } from './Controls';
import { DatumTools } from './DatumTools';
import { Preparation } from './Preparation';
import { Readout } from './Readout';
import { SingleEntry } from './SingleEntry';
import { SingleModeOffer } from './SingleModeOffer';

function LiveFigures({ recording }: { recording: Recording }) {
  useWatch(recording.changed, () => recording.recorder.series.length);
  return <SessionFigures session={recording.session} spreadSize={22} />;
}

/** Each part watches what it shows, so a sample redraws only the readout, the figures and the plot. */
export function LiveRecording({ recording, onStop }: { recording: Recording; onStop(): void }) {
  const { changed, recorder } = recording;
  const setup = useWatch(changed, () => recording.setup);
  const series = useWatch(changed, () => recorder.series);
  const isReady = useWatch(changed, () => recorder.state === 'ready');

  return (
    <>
      <DemoBanner origin={setup} />
      <Page spacing="tight" footer={<Controls recording={recording} onStop={onStop} />}>
        <JobNotices job={recording} warningsOf={recordingWarnings} />
        <SingleModeOffer recording={recording} />
        {isReady && <Preparation recording={recording} />}
        <Card style={styles.card}>
          <Readout recording={recording} />
          <DatumTools recording={recording} />
          {setup.mode === 'single' && <SingleEntry recording={recording} onFinish={onStop} />}
        </Card>
        <Card style={styles.card}>
          <LiveFigures recording={recording} />
        </Card>
        <Card style={[styles.card, styles.plot]}>
          <LinePlot setup={setup} included={series} grew={changed} minHeight={120} />
        </Card>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 4 },
  plot: { flexGrow: 1 },
});
