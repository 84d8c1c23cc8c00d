import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import type { SharedFile } from '../services/output';

/** Email and print, each with the share sheet as its way out. */
export function useOutbox() {
  const { outbox } = useRuntime();
  const { confirm } = useDialogs();

  async function offerShare(file: SharedFile, title: string) {
    if (await confirm({ title, message: 'You can hand the file to another app instead.', yes: 'Share' })) {
      await outbox.share(file);
    }
  }

  return {
    share: outbox.share,
    print: (file: SharedFile) => outbox.print(file).catch(() => offerShare(file, 'Printing is not available')),
    async email(file: SharedFile) {
      if (!(await outbox.canEmail())) return offerShare(file, 'No mail account is set up');
      await outbox.email(file, file.name).catch(() => offerShare(file, 'The mail app did not open'));
    },
  };
}
