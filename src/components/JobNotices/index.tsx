import { useDialogs } from '../../context/DialogsContext';
import { useRuntime } from '../../context/RuntimeContext';
import { countOf } from '../../core/text';
import { useWatchData } from '../../hooks/useWatch';
import type { Gauge } from '../../services/adapter/Gauge';
import type { Job } from '../../services/workflows/Job';
import { UNIT_OPTIONS } from '../Choice/options';
import { Notice } from '../Notice';

interface Props<T extends Job> {
  job: T;
  warningsOf(job: T, gauge: Gauge, now: number): string[];
}

const channelName = (channel: string | null) => (channel === null ? 'No channel' : `Channel ${channel}`);

/** Warnings, and the questions that must be answered before a gauge's readings can be used. */
export function JobNotices<T extends Job>({ job, warningsOf }: Props<T>) {
  const { gauge, clock } = useRuntime();
  const { confirm } = useDialogs();
  const { warnings, hasReadings, ...intake } = useWatchData(job.changed, () => {
    const { needsUnit, needsChannel, channels, channel, waitingPresses } = job.intake;
    const state = { needsUnit, needsChannel, channels, channel, waitingPresses, hasReadings: job.hasReadings };
    return { ...state, warnings: warningsOf(job, gauge, clock.now()) };
  });
  const held =
    intake.waitingPresses > 0 ? ` Holding ${countOf(intake.waitingPresses, 'reading')} until you answer.` : '';
  const createChannelAction = (channel: string | null) => ({
    label: channelName(channel),
    onPress: () => selectChannel(channel),
  });
  const others = intake.channels.filter((channel) => channel !== intake.channel);

  async function selectChannel(channel: string | null) {
    if (job.hasDeviceReadings && channel !== intake.channel) {
      const message = `The readings taken on ${channelName(intake.channel)} will be cleared.`;
      if (!(await confirm({ title: `Switch to ${channelName(channel)}?`, message, yes: 'Clear', isDestructive: true })))
        return;
    }
    job.chooseChannel(channel);
  }

  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
      {intake.needsChannel && (
        <Notice
          text={`Several gauges are sending. Which is this session’s?${held}`}
          actions={intake.channels.map(createChannelAction)}
        />
      )}
      {!intake.needsChannel && others.length > 0 && (
        <Notice
          tone="info"
          text={`${channelName(intake.channel)} is in use. The others are ignored.`}
          actions={hasReadings ? [] : others.map(createChannelAction)}
        />
      )}
      {!intake.needsChannel && intake.needsUnit && (
        <Notice
          text={`This gauge sends no unit. Which one does its display show?${held}`}
          actions={UNIT_OPTIONS.map(([unit, label]) => ({ label, onPress: () => job.confirmUnit(unit) }))}
        />
      )}
    </>
  );
}
