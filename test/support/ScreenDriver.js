import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Locators and single interactions that apply to every screen. Controls are found by role and accessible name. */
export class ScreenDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByRole('main').getByText(text).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getStatistic(id) {
    return this.getByTestId(`stat-${id}`);
  }

  expectHeading(title) {
    return expect(this.getControl(title, 'heading')).toBeVisible();
  }

  tapControl(name, role) {
    return this.getControl(name, role).click();
  }

  tapDialogButton(name) {
    return this.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
  }

  goBack() {
    return this.page.getByLabel(/back$/).filter({ visible: true }).click();
  }

  /** Dispatches the event directly, because the dev panel is hidden at phone width. */
  clickDevControl(label) {
    return this.page.locator('aside').getByText(label).dispatchEvent('click');
  }

  /** Selects the radio `options`, then sets `switches`, then fills `fields`. Keys are accessible names. */
  async fillForm({ options = [], switches = {}, fields = {} }) {
    for (const name of options) await this.tapControl(name, 'radio');
    for (const [name, isChecked] of Object.entries(switches))
      await this.getControl(name, 'switch').setChecked(isChecked);
    for (const [name, text] of Object.entries(fields)) await this.getControl(name, 'textbox').fill(text);
  }

  /** Clicks `button` and returns the file that the browser then downloads. */
  async downloadFile(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 90_000 }), button.click()]);
    const path = test.info().outputPath(randomUUID());
    await download.saveAs(path);
    return { path, name: download.suggestedFilename(), bytes: readFileSync(path) };
  }
}
