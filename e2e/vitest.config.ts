import { defineProject } from 'vitest/config';

import { findBrowser, NO_BROWSER } from './support/browser.ts';

const browser = findBrowser();
if (!browser && process.env.VENA_REQUIRE_BROWSER) throw new Error(NO_BROWSER);
if (!browser) console.warn(`\n${NO_BROWSER} They are left out.\n`);

export default defineProject({
  test: {
    name: 'browser',
    include: browser ? ['*.test.ts'] : [],
    testTimeout: 180_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
