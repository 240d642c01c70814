import { ASTRA_2 } from './builders';
import { advanceTime, renderApp } from './renderApp';

const FIRST_SAMPLES_MS = 100;
const FILTER_SETTLE_MS = 2400;

/** Align at Test Roof with Astra 2 (azimuth 145.5°) pinned, after the first sensor samples. */
export async function renderAlign({ site = {}, controls = {} } = {}) {
  const app = await renderApp({ site: { pins: [ASTRA_2], ...site }, route: '/align', controls });
  await advanceTime(FIRST_SAMPLES_MS);
  return {
    ...app,
    async movePhone(pose) {
      app.controls.setState(pose);
      await advanceTime(FILTER_SETTLE_MS);
    },
  };
}
