import { HomeTiles } from '../components/HomeTiles';
import { SessionList } from '../components/SessionList';
import { SourceCard } from '../components/SourceCard';
import { useRecoveryPrompt } from '../hooks/useRecoveryPrompt';

export function HomeScreen() {
  useRecoveryPrompt();
  return (
    <SessionList>
      <HomeTiles />
      <SourceCard />
    </SessionList>
  );
}
