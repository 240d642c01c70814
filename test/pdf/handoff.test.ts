import { FULL_DISCLAIMER } from '@/constants/messages';
import { computeMagneticField } from '@/geometry/magneticField';
import { createHandoff } from '@/pdf/handoff';
import { buildHandoffHtml } from '@/pdf/handoffHtml';
import { getPageFormat } from '@/pdf/pageFormat';
import { createPdfPath } from '@/pdf/pdfPaths';
import { ASTRA_2, CATALOG_SLOTS, createPlan, createSkyline, NOW } from '@/test/support/builders';

const DATE = new Date(NOW);

function buildHtml({ site = {}, settings = {}, slots = CATALOG_SLOTS, reading = null } = {}) {
  const plan = createPlan({ pinnedSlotIds: [ASTRA_2], ...site }, settings, slots);
  const field = computeMagneticField(plan.site, DATE, plan.settings);
  return buildHandoffHtml(
    createHandoff({ plan, field, reading, date: DATE }),
    'PNG',
    getPageFormat('GB'),
  );
}

describe('the handoff', () => {
  test.each([
    [
      'the position with its accuracy',
      { site: { locationAccuracyM: 7.2 } },
      '51.5000°N, 0.1000°W (±8 m)',
    ],
    ['the date', {}, '12 April 2027'],
    ['the chart', {}, 'src="data:image/png;base64,PNG"'],
    [
      'the slot’s values',
      {},
      '<td>145.5°</td><td>144.2°</td><td>25.4°</td><td>20.7° counter-clockwise</td><td>39,034 km</td>',
    ],
    ['the skew for someone facing the dish', {}, 'Facing the dish, the skew is clockwise'],
    [
      'a manual declination',
      { settings: { declinationMode: 'manual', manualDeclinationDeg: -4 } },
      '4.0°W (manual)',
    ],
    ['the face angle', { site: { dish: { offsetDeg: 26, isInverted: false } } }, '<td>−0.6°</td>'],
    [
      'the vertices',
      { site: { outlines: [createSkyline([190, 14], [197, 26])] } },
      '197.0° / 26.0°',
    ],
    ['that obstructions were not checked', {}, 'Obstructions not checked'],
    ['that no heading was measured', {}, 'not measured'],
    ['that nothing is pinned', { site: { pinnedSlotIds: [] } }, 'No slots pinned'],
    ['the note with its line breaks', { site: { note: 'First\nSecond' } }, 'First\nSecond'],
    ['the disclaimer', {}, FULL_DISCLAIMER],
  ])('states %s', (_content, input, expectedText) => {
    expect(buildHtml(input)).toContain(expectedText);
  });

  test('states the source, accuracy and time of the last heading', () => {
    const reading = {
      valueDeg: 1,
      source: 'trueSensor',
      accuracyDeg: 35,
      at: DATE.getTime(),
      hasInterference: false,
      shadowOffsetDeg: null,
    };
    expect(buildHtml({ reading })).toContain(
      'true sensor · ±35° · low confidence · last reading 12 Apr 2027, 11:30',
    );
  });

  test.each(['<script>alert(1)</script>', '<img src="missing.png">', '</title><b a=\'"&'])(
    'keeps %s as text in the name, note and label',
    (text) => {
      const slots = CATALOG_SLOTS.map((slot) => ({ ...slot, label: text }));
      const getTags = (html) => html.match(/<[^>]*>/g);
      expect(getTags(buildHtml({ site: { name: text, note: text }, slots }))).toEqual(
        getTags(buildHtml({ site: { note: 'Plain' } })),
      );
    },
  );
});

test.each([
  ['GB', 595],
  ['US', 612],
  [null, 595],
])('the page for region %s is %d pt wide', (regionCode, expectedWidth) => {
  expect(getPageFormat(regionCode).width).toBe(expectedWidth);
});

describe('the file name', () => {
  test.each([
    ['Test Roof', 'Test-Roof'],
    ['../../etc/passwd', 'etc-passwd'],
    ['<img src="x">', 'img-src-x'],
    ['Owner’s café 📡', 'Owners-café'],
    ['سطح المنزل', 'سطح-المنزل'],
    ['📡️', 'Site'],
    ['x'.repeat(60), 'x'.repeat(40)],
  ])('for %j starts with %j', (siteName, expectedName) => {
    expect(createPdfPath(siteName, DATE, [])).toBe(`handoffs/${expectedName}-2027-04-12.pdf`);
  });

  test('avoids existing files, whatever their case', () => {
    const existingPaths = ['handoffs/roof-2027-04-12.pdf', 'handoffs/ROOF-2027-04-12-2.pdf'];
    expect(createPdfPath('Roof', DATE, existingPaths)).toBe('handoffs/Roof-2027-04-12-3.pdf');
  });
});
