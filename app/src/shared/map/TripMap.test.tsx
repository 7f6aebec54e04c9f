import { encodeLine, pointBetween, routes, type LatLng } from '@multiservice/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { DriverMarker, TripMap, useRoute } from '.';
import { renderScreen, server } from '../../testing';

const START = { lat: 10.77, lng: 106.69 };
const CORNER = { lat: 10.78, lng: 106.69 };
const PICKUP = { lat: 10.78, lng: 106.7 };
const coordinate = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
const map = () => screen.UNSAFE_getByType(MapView);
const driver = () => screen.getByTestId('map-driver').props;
const line = () => screen.getAllByTestId('polyline')[0].props;

beforeEach(() =>
  server.reply(routes.directions, ({ fromLat, fromLng }) => ({
    polyline: encodeLine([{ lat: fromLat, lng: fromLng }, CORNER, PICKUP]),
    distanceM: 2200,
    durationS: 400,
    byRoad: true,
  })),
);
afterEach(() => jest.useRealTimers());

function Trip() {
  const route = useRoute(START, PICKUP, 'car4');
  return <TripMap pickup={START} dropoff={PICKUP} route={route} insets={{ bottom: 300 }} />;
}

test("a trip is drawn on Google's map and fitted above the sheet", async () => {
  await renderScreen(Trip);
  await screen.findAllByTestId('polyline');
  fireEvent(map(), 'mapReady');
  expect(map().props).toMatchObject({ provider: 'google', mapPadding: { bottom: 300 } });
  expect(line().coordinates).toEqual([START, CORNER, PICKUP].map(coordinate));
  expect(map().instance.fitToCoordinates.mock.lastCall[0]).toEqual([START, PICKUP].map(coordinate));
});

test('when directions fail, a dashed straight line stands in', async () => {
  server.fail(routes.directions, 'timeout');
  await renderScreen(Trip);
  await screen.findAllByTestId('polyline');
  expect(line().coordinates).toEqual([START, PICKUP].map(coordinate));
  expect(line().lineDashPattern).toBeDefined();
});

test("the pin reports where the user left the map, and not the map's own moves", async () => {
  const onPinRest = jest.fn();
  await renderScreen(() => <TripMap pin="pickup" centre={START} onPinRest={onPinRest} />);
  fireEvent(map(), 'regionChangeStart', coordinate(START), { isGesture: false });
  fireEvent(map(), 'regionChangeComplete', coordinate(START));
  fireEvent(map(), 'regionChangeStart', coordinate(START), { isGesture: true });
  fireEvent(map(), 'regionChangeComplete', coordinate(CORNER));
  expect(onPinRest.mock.calls).toEqual([[CORNER]]);
});

async function trackDriver() {
  const feed: { move(position: LatLng): void } = { move: () => {} };
  function LiveDriver() {
    const [position, setPosition] = useState(START);
    useEffect(() => void (feed.move = setPosition), []);
    return <DriverMarker position={position} vehicleClass="bike" target={PICKUP} />;
  }
  await renderScreen(() => (
    <TripMap pickup={PICKUP}>
      <LiveDriver />
    </TripMap>
  ));
  await screen.findAllByTestId('polyline');
  jest.useFakeTimers();
  return (position: LatLng) => act(() => feed.move(position));
}
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

test('100 positions: the marker mounts once, the map never renders and one route serves', async () => {
  const moveTo = await trackDriver();
  const marker = () =>
    screen.UNSAFE_getAllByType(Marker).find(({ props }) => props.testID === 'map-driver')!.instance;
  const [first, mapProps] = [marker(), map().props];
  for (let step = 1; step <= 100; step++) {
    moveTo(pointBetween(START, CORNER, step / 100));
    wait(100);
  }
  wait(5000);
  expect(marker()).toBe(first);
  expect(map().props).toBe(mapProps);
  expect(driver().coordinate).toEqual(coordinate(CORNER));
  expect(server.calls(routes.directions)).toHaveLength(1);
});

test('the driver glides round the corner, turns, and uses up the line', async () => {
  const moveTo = await trackDriver();
  wait(5000);
  moveTo(pointBetween(CORNER, PICKUP, 0.5));
  wait(1000);
  expect(driver()).toMatchObject({ coordinate: { longitude: START.lng }, rotation: 0 });
  expect(driver().coordinate.latitude).toBeGreaterThan(START.lat);
  wait(5000);
  expect(driver().rotation).toBeCloseTo(90);
  expect(line().coordinates).toHaveLength(2);
});

test('a driver who leaves the route gets a new one from where they are', async () => {
  const moveTo = await trackDriver();
  moveTo({ lat: 10.772, lng: 106.693 });
  await waitFor(() => expect(line().coordinates[0].longitude).toBeCloseTo(106.693, 3));
  expect(server.calls(routes.directions).slice(1)).toMatchObject([
    { fromLat: 10.772, fromLng: 106.693 },
  ]);
});
