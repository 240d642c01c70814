import { ASTRA_2 } from '@/test/support/builders';
import { renderAlign } from '@/test/support/renderAlign';
import { advanceTime, fill, getControl, press, renderApp, screen } from '@/test/support/renderApp';

// At the tests' fixed time the sun is at azimuth 148.2° from Test Roof.
describe('the sun check', () => {
  async function correctCompass() {
    const app = await renderApp({ site: { pins: [ASTRA_2] }, controls: { headingDeg: 141.2 } });
    await press('Align');
    await advanceTime(100);
    await press('Sun check');
    await press('Correct the compass');
    await advanceTime(100);
    return app;
  }

  test('gives a bearing without any sensor', async () => {
    await renderAlign({ controls: { compass: 'silent' } });
    await press('Sun check');
    expect(
      screen.getByText('Stand with your shadow straight behind you, then turn 3° left'),
    ).toBeOnTheScreen();
  });

  test('is unavailable at night', async () => {
    await renderAlign({ controls: { fixedTime: '2027-04-12T23:00:00Z' } });
    await press('Sun check');
    expect(screen.getByText('The sun is down at this site')).toBeOnTheScreen();
  });

  test('corrects the compass only while the phone is flat', async () => {
    await renderAlign({ controls: { pitchDeg: 0 } });
    await press('Sun check');
    expect(getControl('Lay the phone flat')).toBeDisabled();
  });

  test('shows its correction in the badge', async () => {
    await correctCompass();
    expect(getControl(/shadow \+7\.\d°$/)).toBeOnTheScreen();
  });

  test('lets later readings arrive "On target"', async () => {
    const { controls } = await correctCompass();
    controls.setState({ headingDeg: 138.5 });
    await advanceTime(2000);
    expect(screen.getByText('On target')).toBeOnTheScreen();
  });

  test('applies its correction to the camera overlay', async () => {
    const { controls } = await correctCompass();
    controls.setState({ headingDeg: 100, pitchDeg: 25 });
    await press('Camera', 'switch');
    await advanceTime(3000);
    expect(screen.getByText('Heading 107° · elevation 25.0°')).toBeOnTheScreen();
  });

  test('forgets its correction on leaving the site', async () => {
    await correctCompass();
    await press('Back');
    await press('Back');
    await press(/^Test Roof,/);
    await press('Align');
    await advanceTime(100);
    expect(
      getControl('Heading source: magnetic + declination · accuracy unknown'),
    ).toBeOnTheScreen();
  });
});

describe('the elevation step', () => {
  const dish = { offsetDeg: 22, isInverted: false };

  async function openElevation(options) {
    const app = await renderAlign(options);
    await press('Elevation', 'radio');
    return app;
  }

  test('asks for the offset angle and assumes none', async () => {
    await openElevation();
    expect(screen.getByLabelText('Offset angle')).toHaveDisplayValue('');
  });

  test('stores the dish with the site', async () => {
    const app = await openElevation();
    await fill({ 'Offset angle': '22,5' });
    await press('Mounted upside down', 'switch');
    await press('Use this offset');
    expect(app.readStoredSites()[0].dish).toEqual({ offsetDeg: 22.5, isInverted: true });
  });

  test('leads to the bracket’s scale if the offset is unknown', async () => {
    await openElevation();
    await press('I don’t know');
    expect(screen.getByText(/Use the bracket’s scale/)).toBeOnTheScreen();
  });

  // With its screen to the satellite, the phone's camera pitch is minus the face angle.
  test.each([
    [-0.2, 'raise 3.2°'],
    [-6.6, 'lower 3.2°'],
    [-3.4, 'Face angle set'],
  ])('at pitch %d says "%s", from gravity alone', async (pitchDeg, expected) => {
    await openElevation({ site: { dish }, controls: { pitchDeg, compass: 'missing' } });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows its figure without sensors', async () => {
    await openElevation({ site: { dish }, controls: { compass: 'silent' } });
    expect(screen.getByText('set 3.4°')).toBeOnTheScreen();
  });

  test('explains a negative face angle', async () => {
    await openElevation({ site: { dish: { ...dish, offsetDeg: 27 } } });
    expect(screen.getByText(/will seem to point at the ground/)).toBeOnTheScreen();
  });
});

test('the skew step gives the magnitude and direction without sensors', async () => {
  await renderAlign({ controls: { compass: 'silent' } });
  await press('Skew', 'radio');
  expect(screen.getByText('20.7°')).toBeOnTheScreen();
  expect(screen.getByText('counter-clockwise')).toBeOnTheScreen();
});
