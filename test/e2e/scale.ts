// Times the dev entry point's production build under CPU throttling, as a proxy for a cheap phone.
// It reports figures and asserts none, because timings vary from machine to machine.
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

import type { DevApi } from '@/dev/devApi';
import type { ScreenPoint } from '@/geometry/chartProjection';
import { getPercentile } from '@/scripts/statistics';

declare const clearArcDev: DevApi;

const CPU_THROTTLING_RATE = Number(process.env.CPU_THROTTLING_RATE ?? 4);
const RUN_COUNT = 3;
const FRAME_COUNT = 60;
const IDLE_MS = 900;
const SITE_CARD = '[aria-label^="Site 1,"]';

const DATA_SETS = [
  { siteCount: 20, userSlotCount: 0 },
  { siteCount: 2000, userSlotCount: 0 },
  { siteCount: 20, userSlotCount: 500 },
];

/** Runs in the page. Resolves to the time of the first painted frame that matches selector. */
function waitForPaintedFrame(selector: string): Promise<number> {
  return new Promise((resolve) => {
    requestAnimationFrame(function checkFrame() {
      if (document.querySelector(selector)) setTimeout(() => resolve(performance.now()));
      else requestAnimationFrame(checkFrame);
    });
  });
}

async function measureLaunchMs({ page }: AppDriver): Promise<number> {
  await page.goto('/', { waitUntil: 'commit' });
  return page.evaluate(waitForPaintedFrame, SITE_CARD);
}

/** From the input event to the painted result. Only raw input is sent while the clock runs. */
async function measureResponseMs(
  { page }: AppDriver,
  sendInput: () => Promise<void>,
  selector: string,
): Promise<number> {
  await page.waitForTimeout(IDLE_MS);
  const inputTime = page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        for (const type of ['pointerup', 'input'])
          addEventListener(type, (event) => resolve(event.timeStamp), {
            capture: true,
            once: true,
          });
      }),
  );
  const paintTime = page.evaluate(waitForPaintedFrame, selector);
  await page.evaluate(() => {});
  await sendInput();
  return (await paintTime) - (await inputTime);
}

async function measureTapMs(
  app: AppDriver,
  name: string | RegExp,
  selector: string,
): Promise<number> {
  const { x, y } = await app.getPoint(app.find('button', name));
  return measureResponseMs(app, () => app.page.touchscreen.tap(x, y), selector);
}

/** The main thread's busy time for each step of a gesture whose fingers follow getTouches. */
async function measureFramesMs(
  { page, session }: AppDriver,
  getTouches: (fraction: number) => ScreenPoint[],
): Promise<number[]> {
  const sendTouches = (type: 'touchStart' | 'touchMove', fraction: number): Promise<unknown> =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: getTouches(fraction).map((point, id) => ({ ...point, id })),
    });
  const readBusyMs = async (): Promise<number> => {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? NaN);
  };

  await page.waitForTimeout(IDLE_MS);
  await sendTouches('touchStart', 0);
  const durationsMs: number[] = [];
  for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex++) {
    const startMs = await readBusyMs();
    await sendTouches('touchMove', frameIndex / FRAME_COUNT);
    await new Promise((resolve) => setTimeout(resolve, 70));
    durationsMs.push((await readBusyMs()) - startMs);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return durationsMs;
}

async function measureTapsMs(app: AppDriver): Promise<Record<string, number>> {
  const launch = await measureLaunchMs(app);
  await app.find('textbox', 'Search sites').focus();
  const search = await measureResponseMs(
    app,
    () => app.page.keyboard.insertText('Site 17'),
    '[aria-label^="Site 17,"]',
  );
  await app.tap('Clear search');
  await app.page.waitForTimeout(IDLE_MS);
  const openPlanner = await measureTapMs(app, /^Site 1,/, '[aria-label^="Arc diagram"]');
  const openSheet = await measureTapMs(app, /^Astra 2/, '[aria-label="Close slot details"]');
  const unpin = await measureTapMs(app, 'Unpin', '[aria-label="Pin"]');
  await app.tap('Pin');
  await app.tap('Close slot details');
  const openEditor = await measureTapMs(app, 'Obstruction', '[aria-label="Undo"]');
  await app.tap('Back');
  const openAlign = await measureTapMs(app, 'Align', '[aria-label="Step"]');
  await app.tap('Back');
  const openExport = await measureTapMs(app, 'Export', '[aria-label="Create PDF"]');
  const createPdf = await measureTapMs(app, 'Create PDF', '[aria-label="Creating PDF…"]');
  await app.getSharedHtml();
  return {
    launch,
    search,
    openPlanner,
    openSheet,
    unpin,
    openEditor,
    openAlign,
    openExport,
    createPdf,
  };
}

async function measureGesturesMs(app: AppDriver): Promise<Record<string, number[]>> {
  await measureLaunchMs(app);
  // A finger moving over the header causes no render, so this is the cost of the method itself.
  const baseline = await measureFramesMs(app, (fraction) => [{ x: 60 + 100 * fraction, y: 84 }]);
  const listScroll = await measureFramesMs(app, (fraction) => [
    { x: 195, y: 760 - 600 * fraction },
  ]);
  await measureLaunchMs(app);
  await app.tap(/^Site 1,/);
  const center = await app.getPoint(app.getChart(), 0.5, 0.35);
  const pinch = await measureFramesMs(app, (fraction) =>
    [-1, 1].map((side) => ({ x: center.x + side * (30 + 110 * fraction), y: center.y })),
  );
  await app.tap('Obstruction');
  const handle = await app.getPoint(app.getVertexHandle(12));
  const vertexDrag = await measureFramesMs(app, (fraction) => [
    { x: handle.x - 120 * fraction, y: handle.y - 70 * fraction },
  ]);
  return { baseline, listScroll, pinch, vertexDrag };
}

for (const { siteCount, userSlotCount } of DATA_SETS) {
  test(`${siteCount} sites and ${userSlotCount} own slots`, async ({ app, page }) => {
    await app.launch();
    await page.evaluate(
      ([sites, slots]) => clearArcDev.loadGeneratedData(sites, slots),
      [siteCount, userSlotCount],
    );
    await app.session.send('Performance.enable');
    await app.session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

    const tapRuns: Record<string, number>[] = [];
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) tapRuns.push(await measureTapsMs(app));
    const gestures = await measureGesturesMs(app);

    console.table(
      Object.fromEntries([
        ...Object.keys(tapRuns[0]).map((name) => [
          `${name}, median ms`,
          Math.round(
            getPercentile(
              tapRuns.map((run) => run[name]),
              0.5,
            ),
          ),
        ]),
        ...Object.entries(gestures).map(([name, framesMs]) => [
          `${name} frame, p95 ms`,
          Math.round(getPercentile(framesMs, 0.95)),
        ]),
      ]),
    );
  });
}
