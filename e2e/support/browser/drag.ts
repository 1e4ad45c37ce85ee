import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 12;
const FRAME_DURATION_MS = 20;
/** A list needs a render between the press on a drag handle and the first move. */
const PRESS_DURATION_MS = 200;
/** A touch that ends in motion is a fling, and Chromium suppresses a tap during a fling. */
const REST_DURATION_MS = 150;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function createPointer(page: Page, pointerType: 'touch' | 'mouse') {
  if (pointerType === 'mouse') {
    return {
      pressAt: ({ x, y }: Point) => page.mouse.move(x, y).then(() => page.mouse.down()),
      moveTo: ({ x, y }: Point) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  // Playwright's own touchscreen can only tap.
  const session = await page.context().newCDPSession(page);
  return {
    pressAt: (point: Point) => session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    moveTo: (point: Point) => session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Presses `source` and moves the pointer to `target`. The returned function releases it. */
export async function startDrag(source: Locator, target: Point, pointerType: 'touch' | 'mouse' = 'touch') {
  const page = source.page();
  const pointer = await createPointer(page, pointerType);
  // Waits until no closing sheet covers the source.
  await source.hover({ trial: true });
  const start = await getCenter(source);

  await pointer.pressAt(start);
  await page.waitForTimeout(PRESS_DURATION_MS);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const ratio = step / STEP_COUNT;
    await pointer.moveTo({ x: start.x + (target.x - start.x) * ratio, y: start.y + (target.y - start.y) * ratio });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await page.waitForTimeout(REST_DURATION_MS);
  return pointer.release;
}

export async function dragTo(...parameters: Parameters<typeof startDrag>) {
  const releasePointer = await startDrag(...parameters);
  await releasePointer();
}
