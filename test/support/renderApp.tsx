import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';

import { createEnvironment, SITE_DETAILS } from './builders';

import { AppProviders } from '@/components/root/AppProviders';

export { screen };

/** React Native throws on a string outside Text, but the test renderer and the browser accept it. */
function findStrayStrings(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [`"${node}" in ${parentType}`];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) => findStrayStrings(child, node.type));
}

/**
 * Renders the real routes on real SQLite. With `site`, that site is stored first and `route` is
 * relative to its planner.
 */
export async function renderApp({
  route = '',
  site = undefined,
  controls = {},
  arrange = undefined,
} = {}) {
  jest.useRealTimers();
  const environment = await createEnvironment();
  const stores = environment.openStores();
  const siteId = site && storeSite(stores, site);
  await arrange?.(stores, environment);
  environment.controls.setState(controls);

  const appStateListeners = spyOnListeners(AppState);
  const backListeners = spyOnListeners(BackHandler);
  AppState.currentState = 'active';

  const view = renderRouter('./app', {
    initialUrl: siteId ? `/sites/${siteId}${route}` : route || '/',
    wrapper: ({ children }) => (
      <AppProviders services={environment.services}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);

  return {
    ...environment,
    siteId,
    getPathname: () => view.getPathname(),
    readStoredSites: () => environment.openStores().siteStore.getState().sites,
    async setAppState(state) {
      AppState.currentState = state;
      await act(async () => appStateListeners('change').forEach((listener) => listener(state)));
    },
    async pressAndroidBack() {
      await act(async () =>
        backListeners('hardwareBackPress')
          .reverse()
          .some((listener) => listener()),
      );
    },
  };
}

export function storeSite({ siteStore }, { pins = [], outlines = [], dish = null, ...details }) {
  const { createSite, savePins, saveOutlines, saveDish } = siteStore.getState();
  const { id } = createSite({ ...SITE_DETAILS, ...details });
  savePins(id, pins);
  saveOutlines(id, outlines);
  saveDish(id, dish);
  return id;
}

function spyOnListeners(emitter) {
  const subscriptions = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
  return (eventName) =>
    [...subscriptions]
      .filter((entry) => entry.eventName === eventName)
      .map((entry) => entry.listener);
}

async function updateApp(action) {
  await act(async () => action());
  expect(findStrayStrings(screen.toJSON())).toEqual([]);
}

export function advanceTime(durationMs) {
  return updateApp(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finds by label, which is much faster than by role and name, then checks the role. */
export function getControl(label, role = 'button') {
  const controls = screen.getAllByLabelText(label).filter((element) => element.props.role === role);
  if (controls.length === 0) throw new Error(`No ${role} has the label ${label}`);
  return controls[0];
}

export async function press(label, role = 'button') {
  const control = getControl(label, role);
  await updateApp(() => fireEvent.press(control));
}

/** Two presses before the next render, as a double tap on a slow phone. */
export async function pressTwice(label) {
  const control = getControl(label);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** The dialog is rendered last, so its button is the last with that label. */
export async function pressInDialog(label) {
  const button = screen.getAllByLabelText(label).at(-1);
  await updateApp(() => fireEvent.press(button));
}

/** Sets each field's whole text at once, as a paste does. */
export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const input = screen.getByLabelText(label);
    await updateApp(() => fireEvent.changeText(input, text));
  }
}

export async function typeText(label, text) {
  for (let length = 1; length <= text.length; length++)
    await fill({ [label]: text.slice(0, length) });
}

export async function openSlot(query) {
  await press('Search');
  await fill({ 'Search slots': query });
  await press(/Azimuth .*, Distance/);
}
