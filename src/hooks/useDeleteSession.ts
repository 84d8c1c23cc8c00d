import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import type { Session } from '../core/session';
import { countOf } from '../core/text';
import { deleteSession } from '../services/workflows/removal';
import { useTask } from './useTask';

export function useDeleteSession() {
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const { run } = useTask('Could not delete');

  return (session: Session, onConfirmed?: () => void) =>
    run(async () => {
      const reports = await runtime.reports.ofSession(session.id);
      const shared = reports.filter(({ sessionCount }) => sessionCount > 1).length;
      const message = [
        `“${session.name}” and its ${countOf(session.sampleCount, 'reading')} will be deleted for good.`,
        reports.length > 0 && `Its ${countOf(reports.length, 'report')} will go too.`,
        shared > 0 && `That includes ${countOf(shared, 'report')} shared with other sessions.`,
      ];
      const question = { title: 'Delete this session?', message: message.filter(Boolean).join(' ') };
      if (!(await confirm({ ...question, yes: 'Delete', isDestructive: true }))) return;
      onConfirmed?.();
      await deleteSession(runtime, session.id);
    });
}
