import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { findBrowser } from './browser';
import { PASSWORD, startTestServer } from '../../apps/server/src/__tests__/harness';

export { PASSWORD };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 900 };
const FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];
const MEMBER = {
  name: 'Maya Lind',
  sex: 'female',
  birthDate: '1988-04-17',
  units: 'si',
  onboarded: true,
};

/** What is on the screen in front: the screens beneath it stay in the page, hidden from readers. */
export function shown(page, text) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function see(page, text) {
  await shown(page, text).first().waitFor();
}

export async function press(page, name, role = 'button') {
  await page
    .getByRole(role, { name, exact: typeof name === 'string' })
    .first()
    .click();
}

export async function type(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(page, email) {
  await type(page, 'Email', email);
  await type(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email', exact: true }).waitFor({ state: 'detached' });
}

/** With VENA_SCREENSHOTS set to a folder, saves the screen there. */
export async function screenshot(page, name) {
  const folder = process.env.VENA_SCREENSHOTS;
  if (!folder) return;
  mkdirSync(folder, { recursive: true });
  await page.waitForTimeout(500);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}

/** No serious axe finding and no sideways scrolling: as it is, then at 360 px with text at 200%. */
export async function expectAccessible(page, name) {
  // A sheet gets its role only once it has faded in.
  await page.waitForFunction(() => !document.querySelector('[aria-modal]:not([role])'));
  await screenshot(page, name);
  const viewport = page.viewportSize();
  const setText = size =>
    page.evaluate(fontSize => void (document.documentElement.style.fontSize = fontSize), size);
  if (viewport.width < 600) await page.setViewportSize({ width: 360, height: 740 });
  await setText('200%');
  await screenshot(page, `${name}-large`);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual(
    []
  );
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('[dir]')]
      .filter(
        text => text.checkVisibility() && !text.closest('[aria-hidden="true"], [role="tablist"]')
      )
      .filter(text => text.getBoundingClientRect().right > innerWidth + 1)
      .map(text => text.textContent)
  );
  expect(overflowing, `${name} overflows`).toEqual([]);
  await setText('');
  await page.setViewportSize(viewport);
}

/**
 * Call once per file: a real server and a browser. `app.server` is the server tests' harness, with
 * its clock at `now` (by default the real time). An uncaught error in a page fails the test.
 */
export function setUpApp({ now, ...settings } = {}) {
  const app = {};
  const crashes = [];
  let browser;

  beforeAll(async () => {
    [app.server, browser] = await Promise.all([
      startTestServer({ now: now ?? new Date(), ...settings }),
      chromium.launch({ executablePath: findBrowser(), args: FLAGS }),
    ]);
  });
  afterEach(async ({ task }) => {
    for (const context of browser.contexts()) {
      if (task.result?.state === 'fail' && context.pages()[0])
        await screenshot(context.pages()[0], 'failed');
      await context.close();
    }
    expect(crashes.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await app.server?.close();
  });

  /** A page in a browser of its own. The options are Playwright's, for a context. */
  app.open = async (path = '/', options = {}) => {
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-GB',
      timezoneId: 'UTC',
      baseURL: app.server.url,
      // Playwright cannot intercept what a service worker answers.
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(20_000);
    if (now) await context.clock.setSystemTime(app.server.services.clock());
    const page = await context.newPage();
    page.on('pageerror', error => crashes.push(error.stack));
    await page.goto(path);
    return page;
  };

  /** A new member who is past onboarding, as the server harness's API client. */
  app.member = profile => app.server.member({ ...MEMBER, ...profile });

  app.openAs = async (account, path, options) => {
    const page = await app.open(path, options);
    await signIn(page, account.email);
    return page;
  };

  return app;
}
