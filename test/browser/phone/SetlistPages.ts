import type { Page } from '@playwright/test';
import { expect, type Phone } from '../support';

/** The setlist screens, as a musician finds their way through them. */
export class SetlistPages {
  readonly page: Page;

  constructor(readonly phone: Phone) {
    this.page = phone.page;
  }

  /** Opens the app on this library, at the Setlists tab or in the named setlist. */
  static async start(phone: Phone, library?: Parameters<Phone['start']>[0], name?: string) {
    const pages = new SetlistPages(phone);
    await phone.start(library);
    await (name ? pages.open(name) : pages.showList());
    return pages;
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  shown = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  notice = (text: string) => this.page.getByRole('status').filter({ hasText: text });
  listed = (name: string) =>
    this.shown('setlist-row').filter({ has: this.page.getByText(name, { exact: true }) });
  row = (title: string) =>
    this.shown('order-row').filter({ has: this.page.getByText(title, { exact: true }) });

  showList = () => this.page.getByRole('tab', { name: 'Setlists' }).tap();
  expectOrder = (...titles: string[]) => expect(this.shown('row-title')).toHaveText(titles);
  openRow = (title: string) => this.row(title).getByTestId('row-title').click();

  async open(name: string) {
    await this.showList();
    await this.listed(name).getByText(name, { exact: true }).tap();
  }

  async reopen(name: string) {
    await this.phone.restart();
    await this.open(name);
  }

  /** Fills a sheet's fields, taps its button and waits until it has gone. */
  async submit(action: string | RegExp, texts: Record<string, string> = {}) {
    for (const [name, text] of Object.entries(texts)) await this.field(name).fill(text);
    await this.button(action).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  drag(title: string, onto: string) {
    const handleOf = (row: string) => this.row(row).getByTestId('drag-handle');
    return this.phone.finger.drag(handleOf(title), handleOf(onto), { holdMs: 200 });
  }
}
