import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import { type PrintedHandoff, printHandoff } from './printHandoff';
import { LONG_NAME } from './states/siteStates';

import { FULL_DISCLAIMER } from '@/constants/messages';

async function exportSite(app: AppDriver, name: string): Promise<PrintedHandoff> {
  await app.tap('Export');
  await app.tap('Create PDF');
  return printHandoff(app, name);
}

test('a site with no pin, obstruction or note prints on one page', async ({ app }) => {
  await app.launch();
  await app.createSite('Shed', '51.5', '-0.1');
  expect((await exportSite(app, 'smallest')).pages).toEqual([
    expect.stringContaining('No slots pinned'),
  ]);
});

for (const [regionCode, expectedWidthPt] of Object.entries({ GB: 595, US: 612 })) {
  test(`a typical job in region ${regionCode} fits one page ${expectedWidthPt} pt wide`, async ({
    app,
  }) => {
    await app.openSampleSite('Test Roof');
    await app.setControls({ regionCode });
    const { pages, pageWidthPt } = await exportSite(app, `typical-${regionCode}`);
    expect([pages.length, Math.round(pageWidthPt)]).toEqual([1, expectedWidthPt]);
  });
}

test('full outlines and a 2,000-character note break across pages with nothing lost', async ({
  app,
}) => {
  const noteLines = Array.from(
    { length: 40 },
    (_, index) =>
      `Line ${String(index + 1).padStart(2, '0')} of the note, about the cable and its mast`,
  );
  await app.openSampleSite('Berlin balcony');
  await app.tap('Edit');
  await app.fill({ Name: LONG_NAME, Note: noteLines.join('\n') });
  await app.tap('Save');

  const { pages, overflowPx } = await exportSite(app, 'largest');
  for (const text of [...noteLines, '260.0° / 0.0°']) expect(pages.join(' ')).toContain(text);
  expect(pages[0]).toContain(FULL_DISCLAIMER);
  expect(overflowPx).toBe(0);
});

test('markup, quotes, emoji and Arabic in the name, note and slot label stay text', async ({
  app,
}) => {
  const markup = '<img src="/missing.png"><script>1</script>';
  await app.launch();
  await app.openMenuItem('Slot catalogue');
  await app.tap('Add');
  await app.fill({ Label: '<b>"عربسات"</b> 📡', 'Orbital longitude': '11.1E' });
  await app.tap('Save');
  await app.openMenuItem('Sites');
  await app.createSite(
    `../${markup}`,
    '51.5',
    '-0.1',
    `${markup}\nالطبق على السطح الجنوبي 📡\n${'x'.repeat(300)}`,
  );
  await app.pinSlots('11.1E');

  const { pages, overflowPx } = await exportSite(app, 'markup');
  expect(pages[0]).toContain(markup);
  expect(overflowPx).toBe(0);
});
