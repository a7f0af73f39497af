import { expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Dimensions } from 'react-native';
import { registerApp } from '@/app/register-app';
import { App } from '@/app/App';
import * as devApp from '@/dev/app/DevApp';
import { queryClient } from '@/src/api/query-client';
import { useSessionStore } from '@/src/auth/session-store';
import { MapView } from '@/src/components/maps/MapView';
import { i18n } from '@/src/i18n/i18n';
import { savePreferences } from '@/src/services/preferences';
import { session } from './api/auth';
import { NOW } from './records/accounts';

export const APP_URL = 'https://app.example.com';
const CONFIG = {
  firebase: { projectId: 'demo-lugline', apiKey: 'api-key' },
  appUrl: APP_URL,
  sentryDsn: null,
  mapboxToken: null,
};
const PHONE_SIZE = { width: 390, height: 844 };
/** The longest chain of loads: session, screen, its data, its map's size, the map's tile. */
const LOAD_STEP_COUNT = 6;
const FRAME_MS = 20;

const measuredViews = new WeakSet();

/** There is no layout engine, and a map draws only once it has a size. */
function reportMapLayouts() {
  const mapViews = screen.UNSAFE_queryAllByType(MapView);
  for (const mapView of mapViews.filter((view) => !measuredViews.has(view))) {
    measuredViews.add(mapView);
    const layout = { x: 0, y: 0, width: 354, height: 280 };
    fireEvent(
      mapView.find((node) => node.props.onLayout),
      'layout',
      { nativeEvent: { layout } },
    );
  }
}

/** React Native throws on these, and the test renderer does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

export async function flushUpdates() {
  for (let step = 0; step < LOAD_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    reportMapLayouts();
  }
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
}

/** Starts the dev entry's app as `user`, or signed out, from a link to `path`. */
export async function openApp({
  user = null,
  path = null,
  url = path && APP_URL + path,
  language = 'en',
  size = PHONE_SIZE,
  config = {},
} = {}) {
  jest.useFakeTimers({ now: NOW });
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
  getLinkingURL.mockReturnValue(url);
  session.uid = user?.id ?? null;
  useSessionStore.setState(useSessionStore.getInitialState());
  queryClient.clear();
  const mode = user?.role === 'customer' ? 'customer' : 'fitter';
  await savePreferences({ language, mode: user && mode });

  registerApp({ config: { ...CONFIG, ...config }, loadSignedInApp: async () => devApp });
  render(<App />);
  await flushUpdates();
}

/** Presses the last control named `name`, which is the uppermost sheet's where one is open. */
export async function pressControl(name) {
  const control = screen.getAllByRole(/^(button|tab|checkbox|radio)$/, { name }).at(-1);
  await userEvent.press(control);
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function expectText(text) {
  expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
}

export const t = i18n.t.bind(i18n);
