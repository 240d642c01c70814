import * as fc from 'fast-check';

import { computeArrival, computeTurnDeg, SENSOR_HEADING_TOLERANCE } from '@/geometry/heading';
import { createHeadingFilter, createOrientationFilter } from '@/geometry/orientation';
import { computeSensorReading } from '@/geometry/sensorReading';
import { createMotionSample } from '@/test/fakes/fakeSensors';

const SKY_FIELD = { x: 0, y: 19.5, z: -45 };
const INTERVAL_MS = 1000 / 30;

function createSample(azDeg, elDeg, sampleIndex) {
  return createMotionSample({ azDeg, elDeg, rollDeg: 0 }, SKY_FIELD, sampleIndex * INTERVAL_MS);
}

/** Seeded standard normal values, by the Box–Muller transform. */
function createNoiseSource(count) {
  const uniforms = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1e9 })), {
    seed: 7,
    numRuns: 2 * count,
  });
  return () =>
    Math.sqrt(-2 * Math.log(uniforms.pop() / 1e9)) * Math.cos((2 * Math.PI * uniforms.pop()) / 1e9);
}

test.each([
  [100, 146, 46],
  [350, 8.6, 18.6],
  [10, 350, -20],
  [0, 180, 180],
])('the turn from %d to %d is %d', (headingDeg, targetAzDeg, expectedDeg) => {
  expect(computeTurnDeg(headingDeg, targetAzDeg)).toBeCloseTo(expectedDeg);
});

test.each([
  [1, false, true],
  [1.5, false, false],
  [1.5, true, true],
  [-2.1, true, false],
])('an error of %d° after arrival %s is arrival: %s', (errorDeg, hadArrived, expected) => {
  expect(computeArrival(errorDeg, hadArrived, SENSOR_HEADING_TOLERANCE)).toBe(expected);
});

describe('the orientation filter', () => {
  test('averages 17° and 359° near 8°', () => {
    const filter = createOrientationFilter();
    const headings = Array.from(
      { length: 60 },
      (_, index) => filter(createSample(index % 2 ? 17 : 359, -90, index)).compass.headingDeg,
    );
    expect(Math.abs(headings.at(-1) - 8)).toBeLessThan(1);
  });

  test.each([-90, 25])('holds a still heading to 0.6° in sensor noise at pitch %d°', (elDeg) => {
    const getNoise = createNoiseSource(6 * 1800);
    const addNoise = ({ x, y, z }, sigma) => ({
      x: x + sigma * getNoise(),
      y: y + sigma * getNoise(),
      z: z + sigma * getNoise(),
    });
    const filter = createOrientationFilter();
    const errors = Array.from({ length: 1800 }, (_, index) => {
      const { up, field, timestampMs } = createSample(146, elDeg, index);
      return (
        filter({ up: addNoise(up, 0.01), field: addNoise(field, 0.5), timestampMs }).compass
          .headingDeg - 146
      );
    }).slice(30);
    expect(Math.hypot(...errors) / Math.sqrt(errors.length)).toBeLessThan(0.6);
  });

  test('settles a 30° turn to within 2° in one second', () => {
    const filter = createOrientationFilter();
    const headings = Array.from(
      { length: 31 },
      (_, index) => filter(createSample(index === 0 ? 116 : 146, -90, index)).compass.headingDeg,
    );
    expect(Math.abs(headings.at(-1) - 146)).toBeLessThan(2);
  });

  test('keeps the heading while the phone is raised from flat through the horizon', () => {
    const filter = createOrientationFilter();
    const headings = Array.from(
      { length: 150 },
      (_, index) => filter(createSample(146, index - 90, index)).compass.headingDeg,
    );
    expect(Math.max(...headings.map((headingDeg) => Math.abs(headingDeg - 146)))).toBeLessThan(0.5);
  });

  test('gives tilt but no compass for a zero field', () => {
    const orientation = createOrientationFilter()({
      ...createSample(146, -20, 0),
      field: { x: 0, y: 0, z: 0 },
    });
    expect(orientation).toMatchObject({
      compass: null,
      tilt: { faceAngleDeg: expect.closeTo(20) },
    });
  });
});

test('the true heading is smoothed across north', () => {
  const filter = createHeadingFilter();
  const headings = Array.from({ length: 60 }, (_, index) =>
    filter(index % 2 ? 17 : 359, index * INTERVAL_MS),
  );
  expect(Math.abs(headings.at(-1) - 8)).toBeLessThan(1);
});

describe('a sensor reading', () => {
  const compass = { headingDeg: 359, cameraAzDeg: 0, dipDeg: 66, strengthMicrotesla: 49 };
  const expectedField = { declinationDeg: 3, dipDeg: 66, strengthMicrotesla: 49 };
  const input = { compass, trueHeading: null, expectedField, measuredDeclinationDeg: null, at: 0 };
  const trueHeading = { valueDeg: 10, accuracyDeg: 35 };

  test('adds the declination to the magnetic heading and invents no accuracy', () => {
    expect(computeSensorReading(input)).toMatchObject({
      valueDeg: 2,
      source: 'magneticCorrected',
      accuracyDeg: null,
    });
  });

  test('prefers the true heading', () => {
    expect(computeSensorReading({ ...input, trueHeading })).toMatchObject({
      ...trueHeading,
      source: 'trueSensor',
    });
  });

  test('applies a shadow correction in preference to the true heading', () => {
    const reading = computeSensorReading({ ...input, trueHeading, measuredDeclinationDeg: 9 });
    expect(reading).toMatchObject({ valueDeg: 8, shadowOffsetDeg: 6 });
  });

  test.each([
    [{ strengthMicrotesla: 56 }, false],
    [{ strengthMicrotesla: 57 }, true],
    [{ dipDeg: 57 }, false],
    [{ dipDeg: 55 }, true],
  ])('with %o has interference: %s', (changes, expected) => {
    expect(
      computeSensorReading({ ...input, compass: { ...compass, ...changes } }).hasInterference,
    ).toBe(expected);
  });
});
