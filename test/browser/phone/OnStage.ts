import type { Locator, Page } from '@playwright/test';
import { expect, type Phone } from '../support';
import { SetlistPages } from './SetlistPages';

type Library = NonNullable<Parameters<Phone['start']>[0]>;

export const lineOf = (title: string, number: number) => `${title} line ${number} goes on and on a while`;

/** A song whose every line can be told from all others. */
export const numberedSong = (title: string, lineCount: number, fields = {}) => ({
  title,
  lyrics: Array.from({ length: lineCount }, (_, index) => `[G]${lineOf(title, index + 1)}`).join('\n'),
  ...fields,
});

/** A library of these songs, with a setlist called "Gig" that plays them in order unless told otherwise. */
export const gigOf = (songs: NonNullable<Library['songs']>, setlist = {}) => ({
  songs,
  setlists: [{ name: 'Gig', items: songs.map(({ title }) => title), ...setlist }],
});

/** Performance View, as a player sees it. */
export class OnStage {
  readonly page: Page;
  readonly header: Locator;
  readonly shown: Locator;
  readonly scroller: Locator;

  constructor(readonly phone: Phone) {
    this.page = phone.page;
    this.header = this.page.getByTestId('stage-header');
    this.shown = this.page.getByTestId('shown-page');
    this.scroller = this.shown.getByTestId('stage-scroll');
  }

  static async start(phone: Phone, library: Library) {
    await phone.start(library);
    return OnStage.enter(phone);
  }

  static async enter(phone: Phone) {
    await new SetlistPages(phone).open('Gig');
    await phone.tap('Perform');
    const stage = new OnStage(phone);
    await expect(stage.shown).toBeInViewport();
    return stage;
  }

  async expectAt(title: string) {
    await expect(this.header.getByRole('heading')).toHaveText(title);
    await expect(this.shown).toBeInViewport({ ratio: 0.99 });
  }

  sheetClosed = () => expect(this.page.getByRole('dialog')).toHaveCount(0);
  line = (words: string) => this.shown.getByLabel(words, { exact: true });
  offset = () => this.scroller.evaluate((view) => view.scrollTop);
  greatestOffset = () => this.scroller.evaluate((view) => view.scrollHeight - view.clientHeight);

  /** The offset once nothing has moved for some frames. */
  restingOffset() {
    return this.scroller.evaluate(async (view) => {
      for (let stillFrames = 0; stillFrames < 8;) {
        const before = view.scrollTop;
        await new Promise(requestAnimationFrame);
        stillFrames = view.scrollTop === before ? stillFrames + 1 : 0;
      }
      return view.scrollTop;
    });
  }

  /** The words of the lines on screen, from the top. */
  linesInView(part: 'whole' | 'any') {
    return this.scroller.evaluate((view, wanted) => {
      const frame = view.getBoundingClientRect();
      return [...view.querySelectorAll('[data-testid=chart-line]')]
        .filter((line) => {
          const { top, bottom } = line.getBoundingClientRect();
          return wanted === 'whole'
            ? top >= frame.top - 2 && bottom <= frame.bottom + 2
            : bottom > frame.top + 2 && top < frame.bottom;
        })
        .map((line) => line.ariaLabel);
    }, part);
  }

  /** Drags the words up the screen, a little crookedly, as a thumb does. */
  dragUp(distance: number) {
    return this.phone.finger.drag({ x: 250, y: 480 }, { x: 250 - distance / 3, y: 480 - distance });
  }
}
