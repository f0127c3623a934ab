import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger horizontally from the centre of `target`, and returns a function that lifts it. */
export async function startSwipe(target: Locator, distanceX: number) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const devTools = await target.page().context().newCDPSession(target.page());

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = [{ x: x + (distanceX * step) / STEP_COUNT, y }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeElement(target: Locator, distanceX: number) {
  const endSwipe = await startSwipe(target, distanceX);
  await endSwipe();
}
