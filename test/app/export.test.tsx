import { FULL_DISCLAIMER } from '@/constants/messages';
import { ASTRA_2, readState } from '@/test/support/builders';
import {
  advanceTime,
  getControl,
  press,
  pressInDialog,
  pressTwice,
  renderApp,
  screen,
} from '@/test/support/renderApp';

const SITE = { pins: [ASTRA_2], note: 'Chimney mount' };
const FILE_NAME = 'Test-Roof-2027-04-12.pdf';

function openExport(controls = {}) {
  return renderApp({ site: SITE, route: '/export', controls });
}

async function createPdf() {
  await press('Create PDF');
  await advanceTime(200);
}

async function savePdf(stores, { services }) {
  await stores.pdfArchive.savePdf(readState(stores).sites[0], await services.printPdf('Earlier'));
}

test('check 10: Create PDF shares a file with the note, the slot table and the disclaimer', async () => {
  const { services } = await openExport();
  await createPdf();
  const [{ html }] = services.sharedPdfs;
  for (const text of ['Chimney mount', 'Astra 2 28.2°E', '<td>145.5°</td>', FULL_DISCLAIMER])
    expect(html).toContain(text);
});

test('the export record has a relative path and the pinned slots', async () => {
  const app = await openExport();
  await createPdf();
  expect(app.query('SELECT file_uri, slot_ids_json FROM export_records')).toEqual([
    { file_uri: `handoffs/${FILE_NAME}`, slot_ids_json: '["e028.2"]' },
  ]);
});

test('a double tap creates one PDF', async () => {
  const { services } = await openExport();
  await pressTwice('Create PDF');
  await advanceTime(200);
  expect(services.savedPdfs.size).toBe(1);
});

test('a second PDF on the same day does not overwrite the first', async () => {
  const { services } = await openExport();
  await createPdf();
  await createPdf();
  expect(services.savedPdfs.size).toBe(2);
});

test.each([
  { exportFailure: 'capture' },
  { exportFailure: 'print' },
  { exportFailure: 'printHang' },
  { exportFailure: 'move' },
  { database: 'writeFailure' },
])('with %o there is an error toast and no file or record', async (controls) => {
  const { services, query } = await openExport(controls);
  await createPdf();
  if (controls.exportFailure === 'printHang') await advanceTime(30_000);
  expect(screen.getByText('Could not create the PDF. Nothing was saved')).toBeOnTheScreen();
  expect([
    ...services.savedPdfs,
    ...services.temporaryPdfs,
    ...query('SELECT * FROM export_records'),
  ]).toEqual([]);
});

test('if only sharing fails, the PDF stays and the message says where', async () => {
  const { services } = await openExport({ exportFailure: 'share' });
  await createPdf();
  expect(screen.getByText(/It is in Settings, under Saved PDFs/)).toBeOnTheScreen();
  expect(services.savedPdfs.size).toBe(1);
});

test('Export starts no sensor and says "not measured"', async () => {
  const { services } = await openExport();
  expect(services.motion.getSubscriptionCount()).toBe(0);
  expect(screen.getByText('not measured')).toBeOnTheScreen();
});

test('the preview gives the last heading from Align', async () => {
  await renderApp({ site: SITE, controls: { trueHeadingAccuracy: '35' } });
  await press('Align');
  await advanceTime(200);
  await press('Back');
  await press('Export');
  expect(
    screen.getByText('true sensor · ±35° · low confidence · last reading 12 Apr 2027, 11:30'),
  ).toBeOnTheScreen();
});

describe('an earlier PDF', () => {
  test('can be shared again', async () => {
    const { services } = await renderApp({ site: SITE, route: '/export', arrange: savePdf });
    await press(`Share ${FILE_NAME}`);
    expect(services.sharedPdfs).toMatchObject([{ html: 'Earlier' }]);
  });

  test('can be deleted with its record', async () => {
    const { services, query } = await renderApp({ site: SITE, route: '/export', arrange: savePdf });
    await press(`Delete ${FILE_NAME}`);
    await pressInDialog('Delete');
    expect([...services.savedPdfs, ...query('SELECT * FROM export_records')]).toEqual([]);
  });

  test('is marked when its file has gone', async () => {
    const { services } = await renderApp({ site: SITE, route: '/export', arrange: savePdf });
    services.savedPdfs.clear();
    await press(`Share ${FILE_NAME}`);
    expect(screen.getByText('This file is no longer on the phone')).toBeOnTheScreen();
  });

  test('is listed in Settings after its site is deleted', async () => {
    await renderApp({ site: SITE, route: '/edit', arrange: savePdf });
    await press('Delete site');
    await pressInDialog('Delete');
    await press('Settings');
    await press('Saved PDFs');
    expect(getControl(`Share ${FILE_NAME}`)).toBeOnTheScreen();
  });
});
