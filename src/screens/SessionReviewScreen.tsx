import { useMemo } from 'react';
import type { ScreenProps } from '../../types';
import { DemoBanner } from '../components/DemoBanner';
import { Loaded } from '../components/Loaded';
import { CrankshaftReview, RunoutReview } from '../components/SessionReview';
import { useRuntime } from '../context/RuntimeContext';
import { isCrankSession } from '../core/session';
import { useQuery } from '../hooks/useQuery';
import { OpenSession } from '../services/workflows/OpenSession';

export function SessionReviewScreen({ route }: ScreenProps<'SessionReview'>) {
  const { sessionId } = route.params;
  const runtime = useRuntime();
  const open = useMemo(() => new OpenSession(runtime, sessionId), [runtime, sessionId]);
  return (
    <Loaded query={useQuery(open.load)}>
      {(run) => (
        <>
          <DemoBanner origin={run.session} />
          {isCrankSession(run.session) ? (
            <CrankshaftReview run={run} session={run.session} />
          ) : (
            <RunoutReview run={run} open={open} />
          )}
        </>
      )}
    </Loaded>
  );
}
