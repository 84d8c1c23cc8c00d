import { expect, test } from '../support/browser';
import { listStoredFiles } from '../support/browserState';
import { swipeLeft } from '../support/gestures';
import { createJpeg } from '../support/jpeg';

const VALUES = [0.01, 0.04, 0.025];

test('a database exported directly after a recording contains every sample', async ({ app }) => {
  await app.recordTypedSession(VALUES);
  await app.goBack();
  const rows = await app.queryExportedDatabase('SELECT value FROM samples ORDER BY "index"');
  expect(rows.map(({ value }) => value)).toEqual(VALUES);
});

test('swipe to delete removes all rows and files of the session and keeps the default logo', async ({ app, page }) => {
  await app.tapControl('Settings');
  await app.chooseImage('Logo', await createJpeg(page, { width: 300, height: 100 }));
  await app.goBack();
  await app.recordTypedSession(VALUES);
  await app.createReport();
  await app.saveReport();
  await app.goBack();

  await swipeLeft(app.getByTestId('session-row'));
  await app.tapDialogButton('Delete');

  await expect(app.getByText('No sessions yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual(['documents/logo/logo.png']);
  expect(await app.queryExportedDatabase('SELECT id FROM samples UNION SELECT id FROM reports')).toEqual([]);
});

test('the exported database file contains no bytes of a deleted session', async ({ app }) => {
  await app.recordTypedSession(VALUES, { fields: { 'Machine ID': 'DELETED-PUMP' } });
  await app.tapControl('Delete Session');
  await app.tapDialogButton('Delete');
  await expect(app.getByText('No sessions yet')).toBeVisible();
  const { bytes } = await app.downloadFile(app.getControl('Export Database'));
  expect(bytes.includes('DELETED-PUMP')).toBe(false);
});
