import { HO_CHI_MINH_CITY, routes } from '@multiservice/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AIRPORT, pageOf, phone, renderScreen, server } from '../../testing';
import { AddressPicker } from '.';

async function openPicker() {
  const onPick = jest.fn();
  await renderScreen(() => <AddressPicker title="Drop-off" onPick={onPick} onClose={() => {}} />);
  return onPick;
}
const search = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search for a place or address'), text);
const found = { ...AIRPORT, area: 'Tân Sơn Hòa', distanceKm: 5.9 };

test('typing searches once, near the phone, and a result is picked as a plain point', async () => {
  server.reply(routes.searchAddresses, pageOf([found]));
  const onPick = await openPicker();
  for (const typed of ['s', 'san', 'san bay']) search(typed);
  fireEvent.press(await screen.findByText('5.9 km'));

  expect(server.calls(routes.searchAddresses)).toEqual([{ q: 'san bay', ...phone.position }]);
  expect(onPick).toHaveBeenCalledWith(AIRPORT);
});

test('no match invites a pin, which works even if it cannot be named', async () => {
  server.reply(routes.searchAddresses, pageOf([]));
  server.refuse(routes.reverseAddress, 'server_error');
  const onPick = await openPicker();
  search('nowhere');
  fireEvent.press(await screen.findByText('Address not found, place a pin'));
  await screen.findByText('Pinned point');
  fireEvent.press(screen.getByText('Use this point'));
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining(phone.position));
});

test('a house number that is not on the map asks for a pin and keeps its name', async () => {
  server.reply(routes.searchAddresses, pageOf([{ ...found, needsPin: true }]));
  const onPick = await openPicker();
  search('12 truong son');
  fireEvent.press(await screen.findByText(AIRPORT.label));
  expect(onPick).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByText('Use this point'));
  expect(onPick).toHaveBeenCalledWith(AIRPORT);
});

test('with location denied the search is not sorted by nearness, and the settings open', async () => {
  phone.locationPermission = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  server.reply(routes.searchAddresses, pageOf([found]));
  await openPicker();
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  search('san bay');
  await screen.findByText(AIRPORT.label);
  expect(server.calls(routes.searchAddresses)).toEqual([{ q: 'san bay' }]);
});

test('abroad, the pin opens on Ho Chi Minh City and says so', async () => {
  phone.position = { lat: 48.85, lng: 2.35 };
  await openPicker();
  await screen.findByText(/You are outside Vietnam/);
  fireEvent.press(screen.getByText('Place a pin'));

  await screen.findByText('Pinned point');
  expect(screen.getByText(/opens on Ho Chi Minh City/)).toBeOnTheScreen();
  expect(server.calls(routes.reverseAddress)).toEqual([HO_CHI_MINH_CITY]);
});
