import { POSITION_HEARTBEAT_MS, POSITION_SILENT_MS, routes } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { anOrder, closeApp, MARKET, phone, server, socket, WITH_DRIVER } from '../../../testing';
import { anOffer, pass, press, startShift } from '../testing';

const HERE = { lat: MARKET.lat, lng: MARKET.lng };
const north = (metres: number) => ({ ...HERE, lat: HERE.lat + metres / 111_195 });
const bySocket = () => socket.sent.filter(([name]) => name === 'position:send').map(([, at]) => at);
const sent = () => [...bySocket(), ...server.calls(routes.sendPosition)];

async function flip(on: boolean) {
  fireEvent(screen.getByLabelText('Online'), 'valueChange', on);
  await pass(100);
}

/** Time passes with the app's timers stopped, and then the system hands the task a fix. */
async function backgroundFix(metres: number) {
  jest.setSystemTime(Date.now() + 4000);
  await phone.moveTo(north(metres));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('going online', () => {
  test("consent in plain words comes before the system's prompt, and can be refused", async () => {
    await startShift({ online: false, agreed: false });
    await flip(true);
    expect(screen.getByText(/also when another app is in front/)).toBeTruthy();
    await press('Not now');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await flip(true);
    await press('Agree and continue');
    await screen.findByText('You are online');
    expect(server.calls(routes.setOnline)).toEqual([{ online: true, ...HERE }]);
  });

  test('with location denied the driver stays offline, with a way to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.locationPermission = 'denied';
    await startShift({ online: false });
    await flip(true);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(server.calls(routes.setOnline)).toEqual([]);
    expect(screen.queryByText('Set my position by pin')).toBeNull();
  });

  test.each([
    ['denied', { locationPermission: 'denied' }],
    ['abroad', { position: { lat: 48.85, lng: 2.35 } }],
  ])('in the demo a location that is %s leads to a pin on the market', async (_, state) => {
    Object.assign(phone, state);
    server.reply(routes.health, { ok: true, demo: { code: '123456', accounts: [] } });
    await startShift({ online: false, agreed: false });
    await flip(true);
    await press('Use this point');
    await screen.findByText('You are online');
    await pass(POSITION_HEARTBEAT_MS);

    expect(server.calls(routes.setOnline)).toEqual([{ online: true, ...HERE }]);
    expect(bySocket()).toMatchObject([HERE, HERE]);
    expect(phone.tracksInBackground).toBe(false);
  });
});

describe('in front', () => {
  test('a driver at rest is heard at least every 15 s, and a moving one every few', async () => {
    await startShift();
    await pass(4 * POSITION_HEARTBEAT_MS);
    const times = [...bySocket().map(({ takenAt }) => takenAt), Date.now()];
    const gaps = times.slice(1).map((time, index) => time - times[index]);
    expect(gaps.length).toBeGreaterThanOrEqual(4);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(POSITION_HEARTBEAT_MS);

    for (const metres of [30, 60, 90]) {
      await pass(2500);
      await phone.moveTo(north(metres));
      await pass(0);
    }
    expect(bySocket().at(-1)).toMatchObject(north(90));
    expect(server.calls(routes.sendPosition)).toEqual([]);
  });

  test('a dead receiver is reported to the driver, and its last fix is not repeated', async () => {
    await startShift();
    const receiver = jest.mocked(Location.getCurrentPositionAsync);
    const working = receiver.getMockImplementation();
    receiver.mockRejectedValue(new Error('no signal'));
    const before = sent().length;
    await pass(31_000);
    receiver.mockImplementation(working);
    expect(screen.getByText(/cannot find where you are/)).toBeTruthy();
    expect(sent()).toHaveLength(before);
  });
});

describe('off duty', () => {
  test('offline with no job, nothing is sent and no task runs', async () => {
    await startShift();
    expect(phone.tracksInBackground).toBe(true);
    await flip(false);
    await screen.findByText('You are offline');
    const before = sent().length;
    await phone.moveTo(north(500));
    await pass(4 * POSITION_HEARTBEAT_MS);
    expect(sent()).toHaveLength(before);
    expect(phone.tracksInBackground).toBe(false);
  });

  test('offline on a job, the position flows until the job ends', async () => {
    const job = anOrder({ ...WITH_DRIVER, state: 'in_progress' });
    await startShift({ online: false, orders: [job] });
    await waitFor(() => expect(bySocket()).toMatchObject([HERE]));
    await socket.push('order:state', { ...job, state: 'completed', version: 2 });
    await pass(POSITION_HEARTBEAT_MS - 1000);
    expect(sent()).toHaveLength(1);
  });

  test('online from another phone, this one sends nothing until the driver agrees', async () => {
    await startShift({ agreed: false });
    await pass(POSITION_HEARTBEAT_MS);
    expect(sent()).toEqual([]);
    await press('Share my location');
    await press('Agree and continue');
    await waitFor(() => expect(bySocket()).toMatchObject([HERE]));
  });

  test('the task ends with the signed-in screens', async () => {
    await startShift();
    await closeApp();
    expect(phone.tracksInBackground).toBe(false);
  });
});

describe('behind another app', () => {
  async function leaveApp() {
    const shift = await startShift();
    await phone.setAppState('background');
    return shift;
  }

  test('the task sends over HTTP and raises one notification for an offer', async () => {
    await leaveApp();
    server.reply(routes.currentOffer, { offer: anOffer() });
    await backgroundFix(50);
    await backgroundFix(100);
    expect(server.calls(routes.sendPosition)).toMatchObject([north(50), north(100)]);
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
      [{ content: { body: 'New job for 54,000 VND' } }],
    ]);
  });

  test.each(['off duty', 'signed out'])('the task stops when the server says %s', async (why) => {
    const { endOnServer } = await leaveApp();
    endOnServer();
    if (why === 'signed out') server.refuse(routes.sendPosition, 'signed_out');
    await backgroundFix(50);
    expect(phone.tracksInBackground).toBe(false);
  });

  test('a keychain that is locked for a moment skips one report and stops nothing', async () => {
    await leaveApp();
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked'));
    await backgroundFix(50);
    await backgroundFix(100);
    expect(server.calls(routes.sendPosition)).toMatchObject([north(100)]);
  });

  test.each([
    ['was killed', () => void (phone.tracksInBackground = false)],
    ['is listed but silent', () => jest.setSystemTime(Date.now() + POSITION_SILENT_MS)],
  ])('a task that %s is restarted on return, and the driver is told', async (_, die) => {
    await leaveApp();
    die();
    await phone.setAppState('active');
    await screen.findByText(/stopped sharing your location in the background/);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
    expect(phone.tracksInBackground).toBe(true);
  });

  test('a task that kept running is left alone', async () => {
    await leaveApp();
    await backgroundFix(50);
    await phone.setAppState('active');
    await pass(100);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/stopped sharing/)).toBeNull();
  });
});
