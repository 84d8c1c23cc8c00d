/** Returns the text of the document, and the text and size in points of each page. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    pages.push({ text: text.replace(/\s+/g, ' '), size: page.view.slice(2).map(Math.round) });
  }
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}
