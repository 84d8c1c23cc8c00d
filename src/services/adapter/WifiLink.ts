import { LineFramer } from '../../core/adapter/LineFramer';
import type { Clock } from '../../core/clock';
import type { Address } from '../../core/forms/address';
import { AttemptLink, type Attempt } from './AttemptLink';
import type { OpenSocket } from './socket';

const TIMEOUT_SECONDS = 4;
/** For a socket that never answers. Longer than the 5 s that Android may take to say that it has no Wi-Fi. */
const NO_EVENT_MS = 6000;
const SECOND_TRY_MS = 1000;

function explain(error: string, { host, port }: Address) {
  if (/refused/i.test(error)) return `${host} refused the connection. Check that the adapter uses port ${port}.`;
  if (/ENOTFOUND|EAI_|resolve host|nodename/i.test(error)) return `No device is called ${host}. Check the spelling.`;
  if (/timed? ?out|after \d+ms$/i.test(error)) {
    return `${host} did not answer in time. Check that the adapter is on and that this phone is on its Wi-Fi.`;
  }
  return `${host} cannot be reached. Join the adapter’s Wi-Fi, and allow Runtrue to use the local network.`;
}

export class WifiLink extends AttemptLink {
  private overWifiOnly = true;

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly clock: Clock,
    private readonly address: Address,
  ) {
    super();
  }

  protected open(attempt: Attempt, isFirstTry = true) {
    const framer = new LineFramer(attempt.sendLine);
    let phase: 'opening' | 'open' | 'abandoned' = 'opening';

    const onOpen = () => {
      if (phase === 'open') return;
      // An abandoned socket may still connect, and only then can it be closed.
      if (phase === 'abandoned' || attempt.isOver) return close();
      phase = 'open';
      cancelTimeout();
      attempt.whenOver(close);
      attempt.report({ status: 'connected' });
    };
    const onText = (text: string) => {
      onOpen();
      if (phase === 'open') framer.push(text);
    };
    const onEnd = (error: string | null) => {
      if (phase === 'open') attempt.report({ status: 'dropped' });
      if (phase !== 'opening' || attempt.isOver) return;
      phase = 'abandoned';
      this.failed(attempt, error ?? '', isFirstTry);
    };

    const cancelTimeout = this.clock.after(NO_EVENT_MS, () => onEnd('timed out'));
    attempt.whenOver(cancelTimeout);
    const options = { ...this.address, timeoutSeconds: TIMEOUT_SECONDS, overWifiOnly: this.overWifiOnly };
    const close = this.openSocket(options, { onOpen, onText, onEnd });
  }

  private failed(attempt: Attempt, error: string, isFirstTry: boolean) {
    // A phone that is itself the hotspot has no Wi-Fi interface to keep to.
    this.overWifiOnly = !/interface wifi/i.test(error);
    // iOS loses the first try to its local network prompt.
    if (isFirstTry && /unreach|no route/i.test(error)) {
      attempt.whenOver(this.clock.after(SECOND_TRY_MS, () => this.open(attempt, false)));
    } else {
      attempt.report({ status: 'failed', message: explain(error, this.address) });
    }
  }
}
