import { printAsync, printToFileAsync } from 'expo-print';
import { messageOf } from '../../core/text';
import type { Outbox, RenderPdf } from '../output';
import { discardCached } from './files';

export const renderPdf: RenderPdf = async (html, { width, height, margin }) => {
  // `margins` is for iOS; Android takes them from the page's CSS.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri, base64 } = await printToFileAsync({ html, width, height, margins, base64: true, textZoom: 100 });
  discardCached(uri);
  if (!base64) throw new Error('The phone made no PDF.');
  return base64;
};

export const print: Outbox['print'] = ({ uri }) =>
  printAsync({ uri }).catch((error) => {
    // iOS rejects in these words when the user cancels.
    if (!messageOf(error).includes('Printing did not complete')) throw error;
  });
