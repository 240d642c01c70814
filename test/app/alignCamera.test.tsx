import { ASTRA_2 } from '@/test/support/builders';
import { renderAlign } from '@/test/support/renderAlign';
import { advanceTime, fill, getControl, press, renderApp, screen } from '@/test/support/renderApp';

const queryPreview = () => screen.queryByTestId('camera-preview', { includeHiddenElements: true });

async function openCamera(controls = {}) {
  const app = await renderAlign({ controls });
  await press('Camera', 'switch');
  return app;
}

async function traceTwoCorners() {
  const app = await openCamera({ headingDeg: 130, pitchDeg: 21 });
  await press('Trace the skyline');
  await press('Start tracing');
  await press('Add 1');
  await app.movePhone({ headingDeg: 170 });
  await press('Add 2');
  return app;
}

test('the camera is off by default', async () => {
  await renderAlign();
  expect(queryPreview()).toBeNull();
});

test('check 9: a denied camera shows the notice and no preview', async () => {
  await openCamera({ camera: 'denied' });
  expect(screen.getByText('Camera not allowed — diagram mode')).toBeOnTheScreen();
  expect(queryPreview()).toBeNull();
});

test.each(['mountError', 'hang'])(
  'a camera %s returns to the diagram with a message',
  async (camera) => {
    await openCamera({ camera });
    await advanceTime(8000);
    expect(screen.getByText('The camera did not start — diagram mode')).toBeOnTheScreen();
    expect(queryPreview()).toBeNull();
  },
);

test('the preview is unmounted in the background', async () => {
  const app = await openCamera();
  expect(queryPreview()).not.toBeNull();
  await app.setAppState('background');
  expect(queryPreview()).toBeNull();
});

test('the camera is off after leaving and returning', async () => {
  await renderApp({ site: { pins: [ASTRA_2] } });
  await press('Align');
  await press('Camera', 'switch');
  await press('Back');
  await press('Align');
  expect(getControl('Camera', 'switch')).not.toBeChecked();
});

test.each([
  [146, false],
  [250, true],
])('at heading %d the edge arrow is shown: %s', async (headingDeg, expected) => {
  await openCamera({ headingDeg, pitchDeg: 25 });
  expect(screen.queryByTestId('target-arrow') !== null).toBe(expected);
});

test('a manual heading still uses the tilt', async () => {
  await openCamera({ compass: 'missing', pitchDeg: 25 });
  await fill({ 'Your heading': '146' });
  expect(screen.getByText('Heading 146° · elevation 25.0°')).toBeOnTheScreen();
});

describe('a traced skyline', () => {
  test('is reviewed with the camera and sensors stopped and nothing saved', async () => {
    const app = await traceTwoCorners();
    await press('Review');
    expect([
      queryPreview(),
      app.services.motion.getSubscriptionCount(),
      app.readStoredSites()[0].outlines,
    ]).toEqual([null, 0, []]);
  });

  test('is saved with great-circle vertices between its corners', async () => {
    const app = await traceTwoCorners();
    await press('Review');
    await press('Save');
    expect(app.getPathname()).toBe(`/sites/${app.siteId}`);
    expect(app.readStoredSites()[0].outlines[0].vertices).toEqual(
      expect.arrayContaining([
        { azDeg: 130, elDeg: 21 },
        { azDeg: 150, elDeg: 22.2 },
        { azDeg: 170, elDeg: 21 },
      ]),
    );
  });

  test('is not lost by leaving without a question', async () => {
    await traceTwoCorners();
    await press('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
