import { AccessibilityInfo } from 'react-native';

import { ASTRA_2, createSkyline, HOT_BIRD, SYDNEY } from '@/test/support/builders';
import { renderAlign } from '@/test/support/renderAlign';
import { advanceTime, fill, getControl, press, renderApp, screen } from '@/test/support/renderApp';

const getBadgeText = () => getControl(/^Heading source:/).props.accessibilityLabel;

describe('the target', () => {
  test('can be pinned from Align when there is none', async () => {
    const app = await renderAlign({ site: { pins: [] } });
    await press(/^Astra 2 28.2°E, Clear/);
    expect(app.readStoredSites()[0].pinnedSlotIds).toEqual([ASTRA_2]);
    expect(getControl('Astra 2 28.2°E', 'radio')).toBeChecked();
  });

  test('changes the turn when another pin is chosen', async () => {
    await renderAlign({ site: { pins: [ASTRA_2, HOT_BIRD] } });
    await press('Hot Bird 13.0°E', 'radio');
    expect(screen.getByText('turn 30° right')).toBeOnTheScreen();
  });

  test('is flagged when blocked', async () => {
    await renderAlign({ site: { outlines: [createSkyline([140, 30], [160, 30])] } });
    expect(screen.getByText('This target is blocked')).toBeOnTheScreen();
  });
});

describe('a compass heading', () => {
  test('turns the short way across north', async () => {
    await renderAlign({
      site: { ...SYDNEY, pins: ['e156.0'] },
      controls: { ...SYDNEY, headingDeg: 350 },
    });
    expect(screen.getByText('turn 19° right')).toBeOnTheScreen();
  });

  test.each([
    [{}, 'magnetic + declination · accuracy unknown'],
    [{ trueHeadingAccuracy: 'unknown' }, 'true sensor · accuracy unknown'],
    [{ trueHeadingAccuracy: '35' }, 'true sensor · ±35°, low confidence'],
    [{ trueHeadingAccuracy: '35', pitchDeg: 0 }, 'magnetic + declination · accuracy unknown'],
    [
      { hasInterference: true },
      'magnetic + declination · accuracy unknown · interference, low confidence',
    ],
  ])('with %o has the badge "%s"', async (controls, expected) => {
    await renderAlign({ controls });
    expect(getBadgeText()).toBe(`Heading source: ${expected}`);
  });

  test('labels the turn "low confidence" when the accuracy is poor', async () => {
    await renderAlign({ controls: { trueHeadingAccuracy: '50' } });
    expect(screen.getByText('low confidence')).toBeOnTheScreen();
  });

  test('arrives only "Roughly on bearing", with one haptic pulse despite jitter', async () => {
    const { movePhone, services } = await renderAlign();
    for (const headingDeg of [145, 144, 145.5]) await movePhone({ headingDeg });
    expect(screen.getByText('Roughly on bearing')).toBeOnTheScreen();
    expect(services.counters.hapticPulseCount).toBe(1);
  });

  test('is announced to a screen reader at most every 2.5 seconds', async () => {
    const { controls } = await renderAlign();
    AccessibilityInfo.announceForAccessibility.mockClear();
    for (let headingDeg = 60; headingDeg < 112; headingDeg += 4) {
      controls.setState({ headingDeg });
      await advanceTime(400);
    }
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Array(2).fill([expect.stringMatching(/^turn \d+° right$/)]),
    );
  });

  test('renders neither the screen nor the chart as it changes', async () => {
    const { movePhone } = await renderAlign();
    // A component that renders passes new props objects to its host elements.
    const getStaticProps = () => [
      screen.getByLabelText('Step').props,
      screen.getAllByTestId('sky-picture', { includeHiddenElements: true }).at(-1).props,
    ];
    const expectedProps = getStaticProps();
    await movePhone({ headingDeg: 160 });
    expect(screen.getByText('turn 15° left')).toBeOnTheScreen();
    getStaticProps().forEach((props, index) => expect(props).toBe(expectedProps[index]));
  });
});

describe('a manual heading', () => {
  test('check 8: of 100 with a target of 146 and no compass reads "turn 46° right"', async () => {
    await renderAlign({ site: { lon: 0.37 }, controls: { compass: 'missing' } });
    await fill({ 'Your heading': '100' });
    expect(screen.getByText('146.0°')).toBeOnTheScreen();
    expect(getBadgeText()).toMatch(/manual/);
    expect(screen.getByText('turn 46° right')).toBeOnTheScreen();
  });

  test('overrides the sensor until the user switches back', async () => {
    const { movePhone } = await renderAlign();
    await press('Manual', 'radio');
    await fill({ 'Your heading': '145' });
    await movePhone({ headingDeg: 100 });
    expect(screen.getByText('On target')).toBeOnTheScreen();
    await press('Compass', 'radio');
    expect(screen.getByText('turn 45° right')).toBeOnTheScreen();
  });

  test('from a hand compass gains the declination', async () => {
    await renderAlign({ controls: { compass: 'missing' } });
    await fill({ 'Your heading': '100' });
    await press('From a hand compass', 'switch');
    expect(screen.getByText('turn 44° right')).toBeOnTheScreen();
  });

  test('of 360 is refused', async () => {
    await renderAlign({ controls: { compass: 'missing' } });
    await fill({ 'Your heading': '360' });
    expect(screen.getByText('Must be from 0° to 359.9°')).toBeOnTheScreen();
  });

  test.each([
    ['missing', 'This phone has no compass'],
    ['silent', 'The compass gave no reading'],
    ['uncalibrated', 'The compass needs calibrating'],
  ])('takes over from a %s compass and says why', async (compass, expectedReason) => {
    await renderAlign({ controls: { compass } });
    await advanceTime(3000);
    expect(getControl('Manual', 'radio')).toBeChecked();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('does not take over from a compass that falls silent after its first reading', async () => {
    const { controls } = await renderAlign();
    controls.setState({ compass: 'silent' });
    await advanceTime(5000);
    expect(getControl('Compass', 'radio')).toBeChecked();
  });
});

describe('the sensors and the wake lock', () => {
  const getCounts = ({ services }) => [
    services.motion.getSubscriptionCount(),
    services.counters.keepAwakeCount,
  ];

  test('stop on leaving', async () => {
    const app = await renderAlign();
    expect(getCounts(app)).toEqual([2, 1]);
    await press('Back');
    expect(getCounts(app)).toEqual([0, 0]);
  });

  test('stop in the background and restart in the foreground', async () => {
    const app = await renderAlign();
    await app.setAppState('background');
    expect(getCounts(app)).toEqual([0, 0]);
    await app.setAppState('active');
    expect(getCounts(app)).toEqual([2, 1]);
  });

  test('never request location permission', async () => {
    const { services } = await renderApp({ site: { pins: [ASTRA_2] } });
    const requestPermission = jest.spyOn(services.location, 'requestPermission');
    await press('Align');
    await press('Camera', 'switch');
    await advanceTime(500);
    expect(requestPermission).not.toHaveBeenCalled();
  });
});
