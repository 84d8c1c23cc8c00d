import { useDialogs } from '../../context/DialogsContext';
import { POSITIONS } from '../../core/crankshaft/sheet';
import { RESULT_KEYS } from '../../core/crankshaft/sheetText';
import { isDemo } from '../../core/session';
import { useGauge } from '../../hooks/useGauge';
import { useJob } from '../../hooks/useJob';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNavigator } from '../../hooks/useNavigator';
import { DISCARD_EMPTY, discardEmpty, LEAVE_UNSAVED } from '../../hooks/useRecordingExit';
import { useWatch, useWatchData } from '../../hooks/useWatch';
import { DEMO_DEVICE } from '../../services/adapter/link';
import { jobWarnings } from '../../services/workflows/notices';
import type { SheetJob } from '../../services/workflows/SheetJob';
import { Card } from '../Card';
import { DemoBanner } from '../DemoBanner';
import { JobNotices } from '../JobNotices';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { RoundButton } from '../RoundButton';
import { SheetTable } from '../SheetTable';
import { TakeReadingButton } from '../TakeReadingButton';
import { CrankOutcome } from './CrankOutcome';
import { NextPosition } from './NextPosition';

function MissingGauge({ job }: { job: SheetJob }) {
  const navigation = useNavigator();
  const { device, status, connect } = useGauge();
  if (job.session.source === 'typed' || (job.usesGauge && status !== 'failed')) return null;
  const known = isDemo(job.session) ? DEMO_DEVICE : job.usesGauge && device;
  const action = known
    ? { label: 'Reconnect', onPress: () => connect(known) }
    : { label: 'Connect Device', onPress: () => navigation.navigate('ConnectDevice') };
  return <Notice text="The gauge is not connected. The sheet goes on where it stopped." actions={[action]} />;
}

export function GuidedSheet({ job }: { job: SheetJob }) {
  const navigation = useNavigator();
  const { confirm } = useDialogs();
  useJob(job);
  const session = useWatch(job.changed, () => job.session);
  const { crank, next, isFailing, usesGauge, hasDeviceMismatch } = useWatchData(job.changed, () => ({
    crank: job.crank,
    next: job.next,
    isFailing: job.saver.failure !== null,
    usesGauge: job.usesGauge,
    hasDeviceMismatch: job.hasDeviceMismatch,
  }));
  const taken = session.sheet.readings[crank - 1].length;

  useLeaveGuard(isFailing || !job.hasReadings, async () => {
    if (!(await confirm(job.hasReadings ? LEAVE_UNSAVED : DISCARD_EMPTY))) return false;
    if (!job.hasReadings) await discardEmpty(job);
    return true;
  });

  const footer = (
    <>
      <RoundButton label="Undo" icon="undo" disabled={!job.canUndo} onPress={() => job.undoReading()} />
      {usesGauge && <TakeReadingButton job={job} />}
      <RoundButton
        label={next ? 'Review' : 'Finish'}
        icon={next ? 'chart-line' : 'check'}
        isMain={!next}
        disabled={!job.hasReadings}
        onPress={() => navigation.replace('SessionReview', { sessionId: session.id })}
      />
    </>
  );
  return (
    <>
      <DemoBanner origin={session} />
      <Page spacing="tight" footer={footer}>
        {next && <MissingGauge job={job} />}
        <JobNotices job={job} warningsOf={jobWarnings} />
        {hasDeviceMismatch && (
          <Notice text="This crank was begun with another gauge. Restart it, or connect that gauge." />
        )}
        <NextPosition job={job} next={next} />
        {taken === POSITIONS.length && <CrankOutcome job={job} crank={crank} />}
        <Card title={`Readings (${session.unit})`} hint="Tap a crank to work on it.">
          <SheetTable
            session={session}
            showsReadings
            next={next}
            onPressCrank={(crankNumber) => job.selectCrank(crankNumber)}
          />
        </Card>
        <Card title={`Results (${session.unit})`}>
          <SheetTable session={session} results={RESULT_KEYS} />
        </Card>
      </Page>
    </>
  );
}
