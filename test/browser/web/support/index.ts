import { expect, test as base } from '../../support';
import { Desk } from './Desk';

export * from '../../support';
export { SMALL_GIG } from './smallGig';

/** `desk` is a tab on the built website. Anything that its content security policy blocks fails the test. */
export const test = base.extend<{ desk: Desk }>({
  viewport: { width: 1280, height: 800 },
  permissions: [['clipboard-read', 'clipboard-write'], { scope: 'test' }],
  desk: async ({ page, context, website }, use) => {
    const blocked: string[] = [];
    await context.exposeFunction('reportBlocked', (what: string) => blocked.push(what));
    await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
      reportBlocked([event.violatedDirective, event.blockedURI, event.sourceFile].join(' ')))`);
    await use(new Desk(page, website.url));
    expect(blocked).toEqual([]);
  },
});
