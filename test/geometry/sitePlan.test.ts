import { computeLookAngles } from '@/geometry/lookAngles';
import { computeMagneticField } from '@/geometry/magneticField';
import { findNeighborSlots, findPlannedSlot } from '@/geometry/sitePlan';
import { computeSlotPairs } from '@/geometry/slotPairs';
import {
  ASTRA_2,
  CATALOG_SLOTS,
  createPlan,
  LONDON,
  OPTUS,
  SYDNEY,
  TURKSAT,
} from '@/test/support/builders';

describe('a site plan', () => {
  test('leaves a slot outside the window off the nearby list', () => {
    expect(findPlannedSlot(createPlan().nearbySlots, TURKSAT)).toBeUndefined();
  });

  test('includes a slot exactly on the edge of the window', () => {
    expect(findPlannedSlot(createPlan({ lon: -11.8 }).nearbySlots, ASTRA_2)).toBeDefined();
  });

  test('counts the slots that a wider window would add', () => {
    const plan = createPlan();
    const widePlan = createPlan({}, { arcWindowDeg: 90 });
    expect(plan.outsideWindowCount).toBe(widePlan.nearbySlots.length - plan.nearbySlots.length);
  });

  test('keeps pins that are outside the window or below the horizon', () => {
    const { pinnedSlots } = createPlan({ pinnedSlotIds: [OPTUS, TURKSAT] });
    expect(pinnedSlots.map(({ status }) => status)).toEqual(['belowHorizon', 'clear']);
  });

  test('omits hidden slots', () => {
    const slots = CATALOG_SLOTS.map((slot) => ({ ...slot, hidden: slot.id === ASTRA_2 }));
    expect(findPlannedSlot(createPlan({}, {}, slots).slots, ASTRA_2)).toBeUndefined();
  });

  test('spans the antimeridian from Suva', () => {
    const { nearbySlots } = createPlan({ lat: -18.1, lon: 178.4 });
    expect(nearbySlots.map(({ slotId }) => slotId)).toEqual(
      expect.arrayContaining(['w177.0', 'e172.0']),
    );
  });

  test.each([
    ['London', LONDON, ASTRA_2, 'e026.0'],
    ['Sydney', SYDNEY, OPTUS, 'e159.0'],
  ])('has the next slot to the right on the chart in %s', (_city, position, slotId, expectedId) => {
    const plan = createPlan(position);
    expect(findNeighborSlots(plan, findPlannedSlot(plan.slots, slotId)).next.slotId).toBe(
      expectedId,
    );
  });
});

describe('slot pairs', () => {
  test('differ in azimuth by the short way round', () => {
    const [pair] = computeSlotPairs([350, 10].map((azTrueDeg) => ({ azTrueDeg, elDeg: 40 })));
    expect(pair.azimuthDifferenceDeg).toBe(20);
  });

  test('13°E and 19.2°E from Berlin differ by 7.8° in azimuth but are 6.8° apart', () => {
    const [pair] = computeSlotPairs(
      [13, 19.2].map((lonDeg) => computeLookAngles({ lat: 52.52, lon: 13.405 }, lonDeg)),
    );
    expect(pair).toMatchObject({
      azimuthDifferenceDeg: expect.closeTo(7.8, 1),
      separationDeg: expect.closeTo(6.8, 1),
    });
  });
});

describe('the magnetic field', () => {
  const computed = { declinationMode: 'auto', manualDeclinationDeg: 0 };

  // NOAA's WMM2025 test values that are within 3 km of sea level.
  test.each([
    ['2025-01-01', -50, -103, 27.96, -54.89],
    ['2027-07-02', -13, -59, -17.49, -15.26],
    ['2028-01-01', -76, -75, 29.87, -65.23],
  ])('matches NOAA on %s at %d, %d', (date, lat, lon, declinationDeg, dipDeg) => {
    expect(computeMagneticField({ lat, lon }, new Date(date), computed)).toMatchObject({
      declinationDeg: expect.closeTo(declinationDeg, 1),
      dipDeg: expect.closeTo(dipDeg, 1),
    });
  });

  test('uses a manual declination in place of the model', () => {
    const settings = { declinationMode: 'manual', manualDeclinationDeg: -7 };
    expect(computeMagneticField(LONDON, new Date('2027-01-11'), settings).declinationDeg).toBe(-7);
  });

  test('is flagged as expired from 2030', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    expect(
      computeMagneticField(LONDON, new Date('2030-01-02'), computed).isDeclinationExpired,
    ).toBe(true);
  });
});
