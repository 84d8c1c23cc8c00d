import { LineMonitor } from '../components/LineMonitor';

export function MonitorScreen() {
  return <LineMonitor />;
}
