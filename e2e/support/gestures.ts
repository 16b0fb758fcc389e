/** Raw input, which does not wait for the tap shield as Playwright's own click does. */
import { expect, type Locator, type Page } from '@playwright/test';

import { liveSentence } from '@/e2e/support/create';
import { writesDone } from '@/e2e/support/disk';

export type Point = { x: number; y: number };

export type Fingers = {
  down(id: number, at: Point): Promise<void>;
  slide(id: number, to: Point): Promise<void>;
  up(id: number): Promise<void>;
};

const DRAG_STEPS = 12;

/** Waits until the control is in view, still and uncovered. */
export async function centerOf(control: Locator): Promise<Point> {
  await control.hover({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function fingersOn(page: Page): Promise<Fingers> {
  const devtools = await page.context().newCDPSession(page);
  const touching = new Map<number, Point>();
  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', ids = [...touching.keys()]): Promise<void> {
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ids.map((id) => ({ id, ...touching.get(id)! })),
    });
  }
  return {
    async down(id, at) {
      touching.set(id, at);
      await send('touchStart');
    },
    async slide(id, to) {
      for (const point of pathBetween(touching.get(id)!, to)) {
        touching.set(id, point);
        await send('touchMove');
      }
    },
    async up(id) {
      await send('touchEnd', [id]);
      touching.delete(id);
    },
  };
}

function pathBetween(from: Point, to: Point): Point[] {
  return Array.from({ length: DRAG_STEPS }, (_, step) => ({
    x: from.x + ((to.x - from.x) * (step + 1)) / DRAG_STEPS,
    y: from.y + ((to.y - from.y) * (step + 1)) / DRAG_STEPS,
  }));
}

/** A word is lifted out of the drawer before it is carried, since a sideways start scrolls the drawer. */
export const above = ({ x, y }: Point): Point => ({ x, y: y - 40 });

export async function dragByMouse(page: Page, word: Locator, target: Locator): Promise<void> {
  const [to, from] = [await centerOf(target), await centerOf(word)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (const { x, y } of [above(from), to]) await page.mouse.move(x, y, { steps: DRAG_STEPS });
  await page.mouse.up();
}

export async function dragByTouch(page: Page, word: Locator, target: Locator): Promise<void> {
  const [to, from] = [await centerOf(target), await centerOf(word)];
  await swipe(page, from, above(from), to);
}

export async function swipe(page: Page, from: Point, ...through: Point[]): Promise<void> {
  const fingers = await fingersOn(page);
  await fingers.down(0, from);
  for (const point of through) await fingers.slide(0, point);
  await fingers.up(0);
}

/** Holds a node of the tree until it is removed. */
export async function longPress(node: Locator): Promise<void> {
  const page = node.page();
  const before = await liveSentence(page).textContent();
  await node.hover();
  await page.mouse.down();
  await expect(liveSentence(page)).not.toHaveText(before!);
  await page.mouse.up();
}

/**
 * Stops the page's timers, so that a gesture takes a set time however slow the machine is. It needs
 * `page.clock.install()` before the app starts.
 */
export async function withTimeStopped(page: Page, gesture: () => Promise<void>): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await gesture();
  await page.clock.resume();
}

/** Several quick taps on one spot, whatever comes to be there. */
export async function tapFrantically(page: Page, control: Locator, times = 5): Promise<void> {
  const { x, y } = await centerOf(control);
  await withTimeStopped(page, async () => {
    for (let count = 0; count < times; count++) {
      await page.touchscreen.tap(x, y);
      await writesDone(page);
      await page.clock.runFor(120);
    }
  });
}
