import type { OpenSocket } from '../../src/services/adapter/socket';
import { companionAddress } from './companionAddress';
import type { Rig } from './Rig';

const decoder = new TextDecoder('latin1');

/** A real TCP stream through the relay. Out of range it dies as Android's does: with no event at all. */
export const relaySocket =
  (rig: Rig): OpenSocket =>
  ({ host, port, timeoutSeconds }, { onOpen, onText, onEnd }) => {
    const timeout = setTimeout(() => onEnd('connect timed out'), timeoutSeconds * 1000);
    if (rig.is('outOfRange')) return () => {};

    const socket = new WebSocket(`ws://${companionAddress}/?${new URLSearchParams({ host, port: String(port) })}`);
    const close = () => {
      stopWatching();
      socket.onmessage = socket.onclose = null;
      socket.close();
    };
    const stopWatching = rig.onSwitch('outOfRange', close);
    socket.binaryType = 'arraybuffer';
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      clearTimeout(timeout);
      if (typeof data !== 'string') onText(decoder.decode(data));
      else if (data === 'open') onOpen();
      else onEnd(data);
    };
    socket.onclose = () => {
      close();
      onEnd(null);
    };
    return close;
  };
