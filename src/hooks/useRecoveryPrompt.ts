import { useEffect } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import { messageOf } from '../core/text';

/** Tells, once, of the recordings that were under way when the app last closed. */
export function useRecoveryPrompt() {
  const { recovery, sessions } = useRuntime();
  const { confirm, notify } = useDialogs();

  useEffect(() => {
    for (const { name } of recovery.completed.splice(0)) notify(`“${name}” was interrupted. Its samples are saved.`);
    const discardEmpty = async () => {
      for (const { id, name } of recovery.empty.splice(0)) {
        const message = `The app closed before “${name}” had any samples, so there is nothing to save.`;
        await confirm({ title: 'Session interrupted', message, yes: 'Discard', no: null });
        await sessions.remove(id);
      }
    };
    discardEmpty().catch((error) => notify(messageOf(error)));
  }, [recovery, sessions, confirm, notify]);
}
