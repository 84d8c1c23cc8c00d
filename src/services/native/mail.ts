import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { Outbox } from '../output';

export const canEmail = isAvailableAsync;

/** The composer's answer is dropped, since Android says "sent" even on cancel. */
export const email: Outbox['email'] = async ({ uri }, subject) =>
  void (await composeAsync({ subject, attachments: [uri] }));
