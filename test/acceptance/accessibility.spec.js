import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/browser';
import { visitScreens } from '../support/visitScreens';

/** Contrast is only correct after opacity animations have finished. */
const ANIMATION_MS = 700;

test('axe reports no serious or critical violation on any screen', async ({ app, page }) => {
  test.slow();
  const failures = [];
  await visitScreens(app, async (screenName) => {
    await page.waitForTimeout(ANIMATION_MS);
    const { violations } = await new AxeBuilder({ page }).include('main').analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') failures.push(`${screenName}: ${id}: ${nodes[0].html}`);
    }
  });
  expect(failures).toEqual([]);
});

for (const mode of ['Continuous', 'Single']) {
  test(`Record in ${mode} mode fits a 390 x 844 viewport without scrolling`, async ({ app }) => {
    await app.startDemoRecording({ options: [mode] });
    await app.waitForSampleCount(1);
    await expect(app.getByTestId('live-value')).toBeInViewport({ ratio: 1 });
    await expect(app.getStatistic('avg')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Zoom All')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Stop')).toBeInViewport({ ratio: 1 });
  });
}
