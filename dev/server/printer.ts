import { chromium } from 'playwright-core';
import { chromiumPath } from './chromium';

/** Prints a report as the phone's web view would: with no script and no network. */
export async function printPdf(html: string) {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
