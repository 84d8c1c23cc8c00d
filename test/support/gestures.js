/**
 * Dispatches a touch sequence on `locator`. `getTouchPoints` maps progress (0 to 1) to one `[x, y]` pair per finger,
 * as fractions of the bounding box.
 */
export async function performTouchGesture(locator, getTouchPoints, stepCount = 12) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const page = locator.page();
  const cdpSession = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = getTouchPoints(step / stepCount).map(([x, y], id) => ({
      id,
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    await cdpSession.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function pinchOut(locator, stepCount) {
  function getTouchPoints(progress) {
    const offset = 0.08 + 0.3 * progress;
    return [
      [0.5 - offset, 0.5 - offset],
      [0.5 + offset, 0.5 + offset],
    ];
  }
  return performTouchGesture(locator, getTouchPoints, stepCount);
}

export function swipeLeft(locator, stepCount) {
  return performTouchGesture(locator, (progress) => [[0.8 - 0.6 * progress, 0.5]], stepCount);
}
