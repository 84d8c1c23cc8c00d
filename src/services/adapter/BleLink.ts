import { sleep, withDeadline, type Cancel, type Clock } from '../../core/clock';
import { messageOf } from '../../core/text';
import type { Queue } from '../Queue';
import { AttemptLink, type Attempt } from './AttemptLink';
import type { Failure } from './link';
import { startProfile } from './profiles';
import { UnsuitableDevice, type Peripheral } from './profiles/profile';
import { RADIO_MESSAGES, type Radio, type RadioState } from './radio';

/** Android's status 133 often passes on another try. */
const TRIES = 3;
const RETRY_MS = 300;
const CONNECT_MS = 5000;
const STEP_MS = 8000;
const SHORT_STEP_MS = 2000;
const MTU_BYTES = 185;

/** The state of one GATT connection within an `Attempt`. */
interface ConnectionState {
  isOver: boolean;
  hasSentLine: boolean;
  subscriptions: Cancel[];
}

export class BleLink extends AttemptLink {
  /** All links share `turns`, so that an attempt begins only when the one before has let go of its device. */
  constructor(
    private readonly radio: Radio,
    private readonly turns: Queue,
    private readonly clock: Clock,
    private readonly deviceId: string,
  ) {
    super();
  }

  protected open(attempt: Attempt) {
    this.turns.run(() => this.run(attempt)).catch((error) => this.fail(attempt, this.explain(error)));
  }

  /** Lasts as long as the connection does. */
  private async run(attempt: Attempt) {
    const state = attempt.isOver ? 'waiting' : await this.radioState(attempt);
    if (state === 'waiting') return;
    if (state !== 'on') return this.fail(attempt, { message: RADIO_MESSAGES[state], needsSettings: true });

    const over = new Promise<void>((resolve) => attempt.whenOver(resolve));
    for (let tries = 1; !attempt.isOver; tries++) {
      const connection: ConnectionState = { isOver: false, hasSentLine: false, subscriptions: [] };
      try {
        await Promise.race([this.establish(attempt, connection), over]);
        attempt.report({ status: 'connected' });
        await over;
      } catch (error) {
        // After a line was sent, the failure must be reported so that its value is no longer treated as current.
        if (tries === TRIES || connection.hasSentLine || error instanceof UnsuitableDevice) throw error;
      } finally {
        connection.isOver = true;
        connection.subscriptions.forEach((cancel) => cancel());
        await this.bestEffort(this.radio.disconnect(this.deviceId));
      }
      if (!attempt.isOver) await sleep(this.clock, RETRY_MS);
    }
  }

  /** Waits without a deadline, since the user may be reading the system's prompt. */
  private async radioState(attempt: Attempt): Promise<RadioState> {
    if (!(await this.radio.requestAccess())) return 'denied';
    return new Promise((resolve) => {
      attempt.whenOver(this.radio.onState((state) => state !== 'waiting' && resolve(state)));
      attempt.whenOver(() => resolve('waiting'));
    });
  }

  private async establish(attempt: Attempt, connection: ConnectionState) {
    const { radio, deviceId } = this;
    const drop = () => !connection.isOver && attempt.report({ status: 'dropped' });
    // The event may belong to an earlier attempt, so the radio is asked whether it is true.
    const dropIfGone = () => radio.isConnected(deviceId).then((isConnected) => !isConnected && drop(), drop);
    const step = async <T>(work: Promise<T>) => {
      const result = await withDeadline(this.clock, STEP_MS, work, new Error('It stopped answering'));
      if (connection.isOver) throw new Error('The attempt was abandoned');
      return result;
    };

    await step(radio.connect(deviceId, CONNECT_MS));
    // Android's default notification holds 20 bytes. If it stays so, the framer joins the pieces.
    await step(this.bestEffort(radio.requestMtu(deviceId, MTU_BYTES)));
    const peripheral: Peripheral = {
      characteristics: await step(radio.discover(deviceId)),
      read: (characteristic) => step(radio.read(characteristic)),
      readDescriptor: (characteristic, uuid) => step(radio.readDescriptor(characteristic, uuid)),
      listen: (characteristic, onValue, isVital = () => true) =>
        connection.subscriptions.push(radio.monitor(characteristic, onValue, () => isVital() && drop())),
      sendLine(line) {
        if (line !== null) connection.hasSentLine = true;
        attempt.sendLine(line);
      },
    };
    await step(startProfile(peripheral));
    connection.subscriptions.push(
      radio.onDisconnected(deviceId, dropIfGone),
      radio.onState((state) => state !== 'on' && drop()),
    );
    if (!(await step(radio.isConnected(deviceId)))) throw new Error('It disconnected');
  }

  private bestEffort(work: Promise<unknown>) {
    return withDeadline(this.clock, SHORT_STEP_MS, work, new Error()).catch(() => {});
  }

  private explain(error: unknown): Failure {
    if (error instanceof UnsuitableDevice) return { message: error.message };
    const advice = 'Check that the gauge is awake, near, and not connected to another phone.';
    return { message: `Could not connect. ${advice} (${messageOf(error)})` };
  }

  private fail(attempt: Attempt, failure: Failure) {
    attempt.report({ status: 'failed', ...failure });
  }
}
