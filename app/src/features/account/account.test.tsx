import { routes } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCustomer, AIRPORT, pageOf, phone, renderScreen, server } from '../../testing';
import { Account, LanguageSync, SavedPlaces } from '.';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a language chosen offline applies at once and reaches the account later', async () => {
  server.reply(routes.saveProfile, aCustomer({ language: 'vi' }));
  await renderScreen(() => (
    <>
      <Account />
      <LanguageSync />
    </>
  ));
  await phone.setConnected(false);
  fireEvent.press(screen.getByRole('radio', { name: 'Tiếng Việt' }));
  expect(screen.getByText('Đăng xuất')).toBeOnTheScreen();

  await phone.setConnected(true);
  await waitFor(() => expect(server.calls(routes.saveProfile)[0]?.language).toBe('vi'));
});

test('a failed rename says why and keeps what was typed', async () => {
  server.reply(routes.savedPlaces, pageOf([{ ...AIRPORT, id: aCustomer().id, label: 'Work' }]));
  server.fail(routes.editPlace, 'timeout');
  await renderScreen(SavedPlaces);
  await press('Edit Work');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
  await press('Save');

  await screen.findByText(/took too long/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
});
