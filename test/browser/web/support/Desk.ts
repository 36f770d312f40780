import type { RecordSet } from '@downstage/core/records';
import { countOf } from '@downstage/core/text';
import { expect, type Locator, type Page } from '@playwright/test';
import type { LibraryPlan } from '../../../../dev/samples/library';
import { newAccount, type Login } from '../../support/accounts';
import type { TestFile } from '../../support/files';
import { boxOf } from '../../support/Finger';
import { seedAccount } from './seedAccount';

/** One browser tab on the website, and the keyboard and mouse that use it. */
export class Desk {
  private seeded?: RecordSet;

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Makes an account that holds this library, signs in, and waits for the first sync. */
  async start(plan: LibraryPlan<TestFile> = {}) {
    const account = await this.makeAccount(plan);
    await this.open('/');
    await this.signIn(account);
    const count = plan.songs?.filter(({ deleted }) => !deleted).length;
    await this.page
      .getByText(count ? countOf(count, 'song') : 'No songs yet', { exact: true })
      .waitFor({ timeout: 60_000 });
    await this.untilBackedUp();
    return account;
  }

  async makeAccount(plan: LibraryPlan<TestFile>) {
    const account = await newAccount({ url: this.url });
    this.seeded = await seedAccount(this.url, account.token, plan);
    return account;
  }

  async signIn({ email, password }: Login) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.click('Sign in');
  }

  async open(path: string) {
    await this.page.goto(this.url + path);
  }

  /** The address of a seeded song or setlist. */
  pathOf(name: string) {
    const song = this.seeded?.songs.find(({ title }) => title === name);
    return song
      ? `/songs/${song.id}`
      : `/setlists/${this.seeded?.setlists.find((setlist) => setlist.name === name)?.id}`;
  }

  async newTab(path: string) {
    const tab = new Desk(await this.page.context().newPage(), this.url);
    await tab.open(path);
    return tab;
  }

  /** The open dialog on top, or else the page. */
  private get front() {
    return this.page.locator('body:not(:has(dialog[open])), dialog[open]').last();
  }

  /** The button or link that has exactly this name. */
  control(name: string | RegExp) {
    const named = { name, exact: true };
    return this.front.getByRole('button', named).or(this.front.getByRole('link', named));
  }

  /** Clicks these buttons or links, one after another. */
  async click(...names: (string | RegExp)[]) {
    for (const name of names) await this.control(name).click();
  }

  async answer(name: string) {
    await this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  async goTo(sidebarLink: string) {
    const link = this.page.getByRole('navigation', { name: 'Main' }).getByTitle(sidebarLink, { exact: true });
    await link.click();
  }

  field(label: string) {
    return this.front.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea, select'));
  }

  async fill(texts: Record<string, string>) {
    for (const [label, text] of Object.entries(texts)) await this.field(label).fill(text);
  }

  async pickFiles(button: string, files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.click(button)]);
    await chooser.setFiles(files);
  }

  async dropFiles(ontoText: string, files: TestFile[]) {
    const dataTransfer = await this.page.evaluateHandle(
      (dropped) => {
        const transfer = new DataTransfer();
        for (const { name, bytes } of dropped) transfer.items.add(new File([new Uint8Array(bytes)], name));
        return transfer;
      },
      files.map(({ name, buffer }) => ({ name, bytes: [...buffer] })),
    );
    await this.page.getByText(ontoText).dispatchEvent('drop', { dataTransfer });
  }

  /** Drags with the mouse, and lets go once `arrived` has seen the page follow. */
  async drag(from: Locator, to: Locator, arrived: () => Promise<unknown>) {
    await from.hover();
    const [start, end] = [await boxOf(from), await boxOf(to)];
    await this.page.mouse.down();
    await this.page.mouse.move(end.x + start.width / 2, end.y + end.height / 2, { steps: 20 });
    await arrived();
    await this.page.mouse.up();
  }

  /** Picks up a row of the running order with the keyboard. */
  async lift(title: string) {
    const lifted = this.page.locator('[data-dnd-dragging]');
    await expect(lifted).toHaveCount(0);
    await this.control(`Move ${title}`).press('Space');
    await expect(this.page.getByText(`Picked up ${title}.`)).toBeAttached();
  }

  async untilPushed(edit: () => Promise<unknown>) {
    await Promise.all([this.page.waitForResponse((answer) => answer.request().method() === 'POST'), edit()]);
  }

  async untilBackedUp() {
    await expect(this.syncStatus).toContainText('Backed up');
  }

  get syncStatus() {
    return this.page.getByTestId('sync-status');
  }
  get heading() {
    return this.page.getByRole('heading', { level: 1 });
  }
  get notices() {
    return this.page.getByRole('status', { name: 'Notices' });
  }
  get songTitles() {
    return this.page.getByRole('table').getByRole('link');
  }
  /** The titles of the running order. While a row is being dragged, a hidden copy keeps its place. */
  get order() {
    return this.page.locator('li:not([data-dnd-placeholder])').getByTestId('row-title');
  }
  get chords() {
    return this.page.getByTestId('chord');
  }
}
