import { useEffect, useState, type PropsWithChildren } from 'react';
import { RuntimeProvider } from '../../context/RuntimeContext';
import { messageOf } from '../../core/text';
import type { Services } from '../../services';
import { getRuntime, type LaunchedRuntime } from '../../services/workflows/launch';
import { loadIcons } from '../Icon';
import { Loaded } from '../Loaded';

/** Holds the app back until its database is open and interrupted recordings are recovered. */
export function LaunchGate({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [outcome, setOutcome] = useState<{ data?: LaunchedRuntime; error?: string } | null>(null);

  useEffect(() => {
    if (outcome) return;
    Promise.all([getRuntime(services), loadIcons()]).then(
      ([data]) => setOutcome({ data }),
      (error) => setOutcome({ error: messageOf(error) }),
    );
  }, [services, outcome]);

  return (
    <Loaded query={{ ...outcome, retry: () => setOutcome(null) }}>
      {(runtime) => <RuntimeProvider value={runtime}>{children}</RuntimeProvider>}
    </Loaded>
  );
}
