import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { DevApi } from '@/dev/devApi';
import type { ScreenPoint } from '@/geometry/chartProjection';
import type { FakeControlValues } from '@/test/fakes/fakeControls';

type Role = Parameters<Page['getByRole']>[0];

/** A late morning in spring, so that the sun check works in London. */
const FIXED_TIME = '2027-04-12T10:30:00Z';
const GESTURE_STEP_COUNT = 12;

declare const clearArcDev: DevApi;

/** Operates the dev entry point as a user does: by touch, finding controls by role and label. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  async launch(): Promise<void> {
    await this.page.goto('/');
    await this.waitForSitesList();
    await this.setControls({ fixedTime: FIXED_TIME, pitchDeg: -90 });
  }

  async launchWithSamples(): Promise<void> {
    await this.launch();
    await this.page.evaluate(() => clearArcDev.loadSampleSites());
    await this.relaunch();
  }

  async relaunch(): Promise<void> {
    await this.page.evaluate(() => clearArcDev.persistData());
    await this.page.goto('/');
    await this.waitForSitesList();
  }

  waitForSitesList(): Promise<void> {
    return expect(this.find('heading', 'Sites')).toBeVisible({ timeout: 30_000 });
  }

  setControls(values: Partial<FakeControlValues>): Promise<void> {
    return this.page.evaluate((changes) => clearArcDev.controls.setState(changes), values);
  }

  queryDatabase(sql: string): Promise<unknown[]> {
    return this.page.evaluate((query) => clearArcDev.queryDatabase(query), sql);
  }

  async getSharedHtml(): Promise<string> {
    await this.page.waitForFunction(() => clearArcDev.sharedPdfs.length > 0);
    return this.page.evaluate(() => clearArcDev.sharedPdfs[clearArcDev.sharedPdfs.length - 1].html);
  }

  find(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  expectText(text: string | RegExp): Promise<void> {
    return expect(this.findText(text)).toBeVisible();
  }

  tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.find(role, name).tap();
  }

  async tapInDialog(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields))
      await this.find('textbox', label).fill(text);
  }

  async createSite(name: string, lat: string, lon: string, note = ''): Promise<void> {
    await this.tap('New site');
    await this.fill({ Name: name, Latitude: lat, Longitude: lon, Note: note });
    await this.tap('Save');
    await expect(this.find('button', 'Edit')).toBeVisible();
  }

  async openSampleSite(name: string): Promise<void> {
    await this.launchWithSamples();
    await this.fill({ 'Search sites': name });
    await this.tap(new RegExp(`^${name},`));
  }

  async openMenuItem(name: string): Promise<void> {
    await this.tap('Open menu');
    await this.page.getByRole('navigation').getByRole('button', { name, exact: true }).tap();
    await expect(this.find('heading', name)).toBeVisible();
  }

  /** Opens the sheet of the first search result. */
  async openSlot(query: string): Promise<void> {
    await this.tap('Search');
    await this.fill({ 'Search slots': query });
    await this.tap(/Azimuth .*, Distance/);
    await expect(this.find('button', 'Close slot details')).toBeInViewport({ ratio: 1 });
  }

  async pinSlots(...queries: string[]): Promise<void> {
    for (const query of queries) {
      await this.openSlot(query);
      await this.tap('Pin');
      await this.tap('Close slot details');
    }
  }

  getChart(): Locator {
    return this.find('img', /^Arc diagram/);
  }

  /** The point at fractions (0 to 1) of an element's width and height. */
  async getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<ScreenPoint> {
    await locator.waitFor();
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} has no bounding box`);
    return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
  }

  async tapChart(xFraction: number, yFraction: number): Promise<void> {
    const { x, y } = await this.getPoint(this.getChart(), xFraction, yFraction);
    await this.page.touchscreen.tap(x, y);
  }

  /** Puts down one finger per path and moves each from its start to its end, without lifting. */
  async pressAndMove(
    paths: [ScreenPoint, ScreenPoint][],
    stepCount = GESTURE_STEP_COUNT,
  ): Promise<void> {
    for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
      const touchPoints = paths.map(([start, end], id) => ({
        id,
        x: start.x + ((end.x - start.x) * stepIndex) / stepCount,
        y: start.y + ((end.y - start.y) * stepIndex) / stepCount,
      }));
      await this.session.send('Input.dispatchTouchEvent', {
        type: stepIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
  }

  async liftFingers(): Promise<void> {
    // A moving finger would start a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(150);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async drag(
    start: ScreenPoint,
    deltaX: number,
    deltaY: number,
    stepCount?: number,
  ): Promise<void> {
    await this.pressAndMove([[start, { x: start.x + deltaX, y: start.y + deltaY }]], stepCount);
    await this.liftFingers();
  }

  async pinchOpen({ x, y }: ScreenPoint, stepCount?: number): Promise<void> {
    const paths = [-1, 1].map((side): [ScreenPoint, ScreenPoint] => [
      { x: x + side * 25, y },
      { x: x + side * 110, y },
    ]);
    await this.pressAndMove(paths, stepCount);
    await this.liftFingers();
  }

  async swipeRow(name: RegExp): Promise<void> {
    await this.drag(await this.getPoint(this.find('button', name), 0.8), -170, 0);
  }

  getVertexHandle(vertexNumber: number): Locator {
    return this.getChart().getByText(String(vertexNumber), { exact: true });
  }

  async scrollToEnd(): Promise<void> {
    // A recycling list revises its height as rows are measured, so one scroll can fall short.
    for (let attempt = 0; attempt < 3; attempt++) {
      await this.page.mouse.move(8, 300);
      await this.page.mouse.wheel(0, 20_000);
      await this.page.waitForTimeout(150);
    }
  }
}
