import type { PedalKey } from '@downstage/core/pedal';
import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { Switches } from '../../../dev/phone/switches';
import type { LibraryPlan } from '../../../dev/samples/library';
import type { Login } from './accounts';
import type { TestFile } from './files';
import { boxOf, Finger } from './Finger';

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** A foot stays down this long. Two presses any closer would be one press bouncing. */
const PRESS_MS = 130;

const asLink = (file?: TestFile) =>
  file && { name: file.name, url: `data:;base64,${file.buffer.toString('base64')}` };

/** One phone with the app on it, and the hands and feet that use it. */
export class Phone {
  private constructor(
    readonly page: Page,
    readonly finger: Finger,
    private readonly appUrl: string,
  ) {}

  /** A fresh install that has not been opened yet. */
  static async install(context: BrowserContext, phoneUrl: string, apiUrl = '') {
    const page = await context.newPage();
    const finger = new Finger(page, await context.newCDPSession(page));
    return new Phone(page, finger, `${phoneUrl}app.html?api=${apiUrl}`);
  }

  /** Fills the library, opens the app for the first time, and goes on without an account. */
  async start(plan?: LibraryPlan<TestFile>) {
    if (plan) await this.seed(plan);
    await this.launch();
    await this.leaveWelcome('Continue without an account');
  }

  /** Opens the app for the first time, and signs in. */
  async signIn({ email, password }: Login) {
    await this.launch();
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.leaveWelcome('Sign in');
  }

  /** Closes the app and adds to its storage. */
  async seed({ songs = [], setlists }: LibraryPlan<TestFile>) {
    const linked = songs.map((song) => ({ ...song, mp3: asLink(song.mp3), pdf: asLink(song.pdf) }));
    await this.quit();
    // As text, because Playwright takes seconds to pass thousands of objects.
    await this.page.evaluate(
      (plan) => window.devPhone.seed(JSON.parse(plan)),
      JSON.stringify({ songs: linked, setlists }),
    );
  }

  /** Opens the app, killing it first if it is running. */
  async launch() {
    await this.page.goto(this.appUrl);
  }

  /** Lets the writes that are under way finish, then kills the app and opens it again. */
  async restart() {
    await this.page.evaluate(() => window.devPhone.untilDatabaseIdle());
    await this.launch();
  }

  async set(switches: Partial<Switches>) {
    if (this.page.url() === 'about:blank') await this.quit();
    await this.page.evaluate((changes) => void window.devPhone.switches.setState(changes), switches);
  }

  activity() {
    return this.page.evaluate(() => window.devPhone.activity.getState());
  }

  storedFiles() {
    return this.page.evaluate(() => window.devPhone.storedFiles());
  }

  /** The button that can be seen and has exactly this name. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps these buttons, one after another. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).tap();
  }

  async pedal(key: PedalKey) {
    await this.page.keyboard.press(key, { delay: PRESS_MS });
  }

  /** Across most of the screen, at the height of `over` or else in the middle. */
  async swipe(direction: 'left' | 'right', over = this.page.locator('body')) {
    const { width } = await boxOf(this.page.locator('body'));
    const box = await boxOf(over);
    const y = box.y + box.height / 2;
    const [from, to] = direction === 'left' ? [0.8, 0.15] : [0.2, 0.85];
    await this.finger.drag({ x: width * from, y }, { x: width * to, y });
  }

  /** Taps what opens the file picker, and picks these files or paths. */
  async pickFiles(opener: Locator, files: TestFile[] | string[]) {
    const [picker] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await picker.setFiles(files);
  }

  private async leaveWelcome(button: string) {
    await this.tap(button);
    await this.page.getByRole('tablist').waitFor();
  }

  private async quit() {
    await this.page.goto(`${this.appUrl}&off`);
  }
}
