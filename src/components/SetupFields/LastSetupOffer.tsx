import { useCallback, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { formatDay } from '../../core/dates';
import type { Session } from '../../core/session';
import { useQuery } from '../../hooks/useQuery';
import { Notice } from '../Notice';

interface Props {
  machineId: string;
  onReuse(session: Session): void;
}

export function LastSetupOffer({ machineId, onReuse }: Props) {
  const { sessions } = useRuntime();
  const [usedId, setUsedId] = useState<string | null>(null);
  const query = useQuery(useCallback(() => sessions.ofMachine(machineId, 1), [sessions, machineId]));
  const last = query.data?.[0];
  if (!last || last.id === usedId) return null;

  const reuse = () => {
    setUsedId(last.id);
    onReuse(last);
  };
  return (
    <Notice
      tone="info"
      text={`${last.machineId} was last measured on ${formatDay(last.startedAt)}: “${last.name}”.`}
      actions={[{ label: 'Use Last Setup', onPress: reuse }]}
    />
  );
}
