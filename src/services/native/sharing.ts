import { shareAsync } from 'expo-sharing';
import type { Outbox } from '../output';

export const share: Outbox['share'] = ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name });
