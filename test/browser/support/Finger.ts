import type { CDPSession, Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}
export type Place = Point | Locator;

/** Reorderable lists lose track of a finger that moves in fewer. */
const STEPS = 20;

export async function boxOf(locator: Locator) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on the screen.`);
  return box;
}

async function pointOf(place: Place): Promise<Point> {
  if ('x' in place) return place;
  const { x, y, width, height } = await boxOf(place);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input, which passes through the browser's own scrolling and hit testing. */
export class Finger {
  private at: Point = { x: 0, y: 0 };

  constructor(
    private readonly page: Page,
    private readonly devtools: CDPSession,
  ) {}

  async down(place: Place) {
    await this.touch('touchStart', await pointOf(place));
  }

  async moveTo(place: Place) {
    const [from, to] = [this.at, await pointOf(place)];
    for (let step = 1; step <= STEPS; step++) {
      const part = step / STEPS;
      await this.touch('touchMove', {
        x: from.x + (to.x - from.x) * part,
        y: from.y + (to.y - from.y) * part,
      });
    }
  }

  async up() {
    await this.devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Rests before lifting, so that it never flings: Chromium drops the tap that follows a fling. */
  async drag(from: Place, to: Place, { holdMs = 0, restMs = 150 } = {}) {
    const start = await pointOf(from);
    const end = await pointOf(to);
    await this.down(start);
    await this.page.waitForTimeout(holdMs);
    await this.moveTo(end);
    await this.page.waitForTimeout(restMs);
    await this.up();
  }

  private async touch(type: 'touchStart' | 'touchMove', point: Point) {
    this.at = point;
    await this.devtools.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
}
