import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useRef } from 'react';
import { Colors } from '../../src/constants/Colors';
import type { PdfViewProps } from '../../src/services';
import { readBlob } from './browserFiles';
import { companionAddress } from './companionAddress';

async function drawPages(uri: string) {
  // Loaded from the companion, because Metro cannot bundle pdf.js's worker.
  const reader = `http://${companionAddress}/pdf.min.mjs`;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ reader);
  pdfJs.GlobalWorkerOptions.workerSrc = `http://${companionAddress}/pdf.worker.min.mjs`;
  const pdf = await pdfJs.getDocument(await (await readBlob(uri)).arrayBuffer()).promise;
  const canvases = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function BrowserPdfView({ uri, onError }: PdfViewProps) {
  const pages = useRef<HTMLDivElement>(null);
  useEffect(
    () => void drawPages(uri).then((drawn) => pages.current?.replaceChildren(...drawn), onError),
    [uri, onError],
  );
  return <div ref={pages} role="document" aria-label="PDF" tabIndex={0} style={style} />;
}

const style = { flex: 1, overflow: 'auto', padding: 10, background: Colors.band };
