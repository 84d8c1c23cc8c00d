import TcpSocket from 'react-native-tcp-socket';
import type { OpenSocket } from '../adapter/socket';

/** Only reads: `write` and `setKeepAlive` throw natively on a closed socket. */
export const openSocket: OpenSocket = ({ host, port, timeoutSeconds, overWifiOnly }, { onOpen, onText, onEnd }) => {
  const route = overWifiOnly ? { interface: 'wifi' as const } : {};
  const socket = TcpSocket.createConnection({ host, port, connectTimeout: timeoutSeconds * 1000, ...route }, onOpen);
  socket.setEncoding('latin1');
  socket.on('data', (text) => onText(String(text)));
  socket.on('error', (error) => onEnd(error.message));
  socket.on('close', () => onEnd(null));
  return () => void socket.destroy();
};
