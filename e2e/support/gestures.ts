import type { Locator } from '@playwright/test';

const DRAG_DISTANCE = 130;
const STEP_DISTANCE = 10;

/** Drags `target` leftwards by touch, and returns the function that lifts the finger. */
export async function dragLeft(target: Locator): Promise<() => Promise<void>> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  const session = await target.page().context().newCDPSession(target.page());
  const startX = box.x + box.width - STEP_DISTANCE;
  const y = box.y + box.height / 2;
  for (let distance = 0; distance <= DRAG_DISTANCE; distance += STEP_DISTANCE) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - distance, y }],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}
