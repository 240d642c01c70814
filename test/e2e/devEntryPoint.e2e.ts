import { expect, test } from './fixtures';

test('a site survives a reload', async ({ app, page }) => {
  await app.launch();
  await app.createSite('Test Roof', '51.5', '-0.1');
  await app.tap('Back');
  await page.reload();
  await expect(app.find('button', /^Test Roof,/)).toBeVisible();
});

test('a wide window shows the app in a frame, with controls that load the samples', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await app.tap('Load sample sites');
  await expect(
    page.frameLocator('iframe').getByRole('button', { name: /^Test Roof,/ }),
  ).toBeVisible();
});
