import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { MemoryDevice } from '../../e2e/sync/memoryDevice';
import { App } from '../src/App';
import type { Platform } from '../src/sync';
import { nodeTransport, startHospital, type Hospital } from './hospital';

configure({ asyncUtilTimeout: 30_000 });
// A real server answers when it will, so React cannot be told of each update beforehand.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** Gives a test file one real server. Read the result's fields only inside a test. */
export function withHospital() {
  const hospital = {} as Hospital;
  beforeAll(async () => void Object.assign(hospital, await startHospital()));
  afterAll(() => hospital.stop());
  return hospital;
}

/** The whole app on a device in memory. `link` is a deep link's path, such as `audits/ID`. */
export function renderApp({
  link,
  device = new MemoryDevice(),
  ...platform
}: Partial<Platform> & { link?: string; device?: MemoryDevice } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ? `hqms://${link}` : null);
  const world = { transport: nodeTransport, newId: randomUUID, homeServer: null, ...platform };
  render(<App platform={device.boot(world)} />);
  return device;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(hospital: Hospital, who: string) {
  await type('Email or username', `${who}@example.org`);
  await type('Password', hospital.password);
  await press('Sign in');
}

/** Opens the app at `link`, signed in as `who`: admin, officer, manager, staff or engineer. */
export async function renderSignedIn(hospital: Hospital, who: string, link?: string) {
  const device = renderApp({ homeServer: hospital.url, link });
  await signIn(hospital, who);
  return device;
}
