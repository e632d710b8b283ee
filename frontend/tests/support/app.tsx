// Runs the whole app against the server. Each test starts with a phone on which it was just installed.
import { resetNetwork } from './network';
import { resetPhone } from './phone';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { Lotkeeper } from '../../app/Lotkeeper';
// Loaded now, so that compiling it counts against no wait.
import '../../app/MemberShell';
import { queryClient } from '@/api/queryClient';
import { clearReminders } from '@/services/reminders';
import { useConnection } from '@/store/connection';
import { useDevice } from '@/store/device';
import { useNotificationAccess } from '@/store/notifications';
import { useOverlays } from '@/store/overlays';
import { useSession } from '@/store/session';
import { resetCentre } from './notificationCentre';
import { PASSWORD } from './site';

configure({ asyncUtilTimeout: 30_000 });

export const startApp = () => void render(<Lotkeeper />);

function emptyMemory() {
  queryClient.clear();
  for (const store of [useSession, useDevice, useConnection, useNotificationAccess, useOverlays]) {
    const { storage } = store.persist?.getOptions() ?? {};
    store.persist?.setOptions({ storage: { ...storage, setItem: () => undefined } });
    store.setState(store.getInitialState(), true);
    store.persist?.setOptions({ storage });
  }
}

/** As the end of its process: all that the app held in memory goes, and what it stored stays. */
export function closeApp() {
  screen.unmount();
  emptyMemory();
}

function shownScreen() {
  let element = screen.getAllByRole('heading')[0];
  while (!element.props.route?.name || !element.props.navigation) element = element.parent;
  return element.props;
}

export const closeScreens = () => shownScreen().navigation.popToTop();

/** A phone refuses to draw words outside a Text, which neither a browser nor the test's renderer does. */
function looseWords(node, parentType) {
  if (typeof node === 'string') return node && parentType !== 'Text' ? [node] : [];
  return (node.children ?? []).flatMap((child) => looseWords(child, node.type));
}

/** Waits until the screen is in front, with all that it asked the server for. */
export async function expectScreen(name, params) {
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(shownScreen().route).toMatchObject({ name, ...(params && { params }) });
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
  expect([screen.toJSON()].flat().flatMap(looseWords)).toEqual([]);
}

/** Waits until the control takes presses: one that writes ignores them for a moment after another. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export async function signInAs({ email }) {
  startApp();
  fireEvent.changeText(await screen.findByTestId('sign-in-email'), email);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), PASSWORD);
  await press('Sign in');
  await expectScreen('Dashboard');
}

let errors;

beforeEach(() => {
  // Replies and ticks come when they come, so React draws by itself and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(async () => {
  await cleanupAsync();
  emptyMemory();
  await clearReminders();
  await AsyncStorage.clear();
  resetPhone();
  resetCentre();
  resetNetwork();
  // A crash that the app's error boundary caught shows up here.
  expect(errors).toEqual([]);
});
