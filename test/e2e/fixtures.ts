import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        problems.push(`${message.text()} (${message.location().url})`),
    );
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !/^(data|blob|about):/.test(url))
        problems.push(`Request to ${url}`);
    });

    await runTest(new AppDriver(page, await context.newCDPSession(page)));
    expect(problems).toEqual([]);
  },
});

export { expect };
