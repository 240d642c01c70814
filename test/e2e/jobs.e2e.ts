// Whole jobs from first launch to PDF. Every control is found by its role and label.
import { expect, test } from './fixtures';
import { printHandoff } from './printHandoff';

test.beforeEach(({ app }) => app.launch());

test('a London wall under eaves, with three pins', async ({ app }) => {
  await app.tap('New site');
  await app.fill({ Name: 'Kitchen wall' });
  await app.tap('Use current location');
  await app.tap('Save');
  await app.pinSlots('freesat', 'astra 1', 'hot bird');

  await app.tap('Obstruction');
  await app.tap('Mounting wall');
  await app.fill({ 'Wall faces': '170' });
  await app.tap('Add to chart');
  await app.tap('Eaves');
  await app.fill({ 'Wall faces': '170', Projection: '0.4', Height: '0.28' });
  await app.tap('Add to chart');
  await app.tap('Save');

  await app.tap('Align');
  await app.setControls({ headingDeg: 145.5 });
  await app.expectText('Roughly on bearing');
  await app.tap('Elevation', 'radio');
  await app.fill({ 'Offset angle': '22' });
  await app.tap('Use this offset');
  await app.setControls({ pitchDeg: -3.4 });
  await app.expectText('Face angle set');
  await app.tap('Back');

  await app.tap('Export');
  await app.tap('Create PDF');
  const { pages } = await printHandoff(app, 'job-london');
  expect(pages[0]).toMatch(/Astra 2 28.2°E Clear .* 39,034 km 3.4° Clears the obstruction/);
});

test('a Sydney roof with an outline across north', async ({ app }) => {
  await app.createSite('Terrace', '33°52′8″S', '151.2093');
  await app.pinSlots('foxtel');
  await app.tap('Obstruction');
  await app.tapChart(0.4, 0.23);
  await app.tapChart(0.62, 0.2);
  await expect(app.find('textbox', 'Azimuth of point 1')).toHaveValue(/^3[3-5]\d/);
  await expect(app.find('textbox', 'Azimuth of point 2')).toHaveValue(/^[12]\d\./);
  await app.tap('Save');

  await app.relaunch();
  await app.tap(/^Terrace,/);
  await app.tap('Align');
  await app.expectText('This target is blocked');
});

test('a Nairobi site with every permission denied', async ({ app }) => {
  await app.setControls({ location: 'blocked', camera: 'denied', compass: 'missing' });
  await app.tap('New site');
  await app.tap('Use current location');
  await app.fill({ Name: 'Office', Latitude: '(-1.2921, 36.8219)' });
  await app.tap('Save');
  await app.openSlot('dstv');
  await app.tap('Align');
  await app.tap('Camera', 'switch');
  await app.fill({ 'Your heading': '327' });
  for (const text of ['On target', 'Almost overhead: set the elevation first'])
    await app.expectText(text);
  await app.tap('Back');
  await app.tap('Close slot details');

  await app.tap('Export');
  await app.tap('Create PDF');
  const { pages } = await printHandoff(app, 'job-nairobi');
  expect(pages[0]).toContain('manual · accuracy unknown');
});
