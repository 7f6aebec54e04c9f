import { routes } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCustomer, aProvider, renderScreen, server } from '../../testing';
import { EditProfile, ProfileSetup, SignIn, Waiting } from '.';

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

describe('Sign-in', () => {
  test.each([
    ['+84912345678', '0912 345 678'],
    ['+84 0912.345.678', '0912 345 678'],
    ['84912345678', '0912 345 678'],
    ['09123', '0912 3'],
    ['09123456789', '09123456789'],
    ['+1 415 555 0100', '+1 415 555 0100'],
  ])('the pasted phone %s shows as %s, never clipped', async (pasted, shown) => {
    await renderScreen(SignIn);
    type('Phone number', pasted);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(shown);
  });

  test('a wrong phone is explained in the chosen language and sends nothing', async () => {
    await renderScreen(SignIn);
    type('Phone number', '0212345678');
    await press('Send code');
    await screen.findByText(/Enter a Vietnamese mobile number/);

    fireEvent.press(screen.getByRole('radio', { name: 'Tiếng Việt' }));
    expect(screen.getByText(/Vui lòng nhập số di động/)).toBeOnTheScreen();
    expect(server.calls(routes.requestCode)).toEqual([]);
  });

  test('a code sent a moment ago can still be entered, and a wrong one is named', async () => {
    server.refuse(routes.requestCode, 'code_too_soon', { details: { seconds: 55 } });
    server.refuse(routes.verifyCode, 'code_wrong');
    await renderScreen(SignIn);
    type('Phone number', '0912345678');
    await press('Send code');
    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

    type('Code', '654 321');
    await press('Sign in');
    await screen.findByText('That code is not right');
    expect(server.calls(routes.verifyCode)).toEqual([{ phone: '+84912345678', code: '654321' }]);
  });

  test('one tap signs in to a demo account', async () => {
    const accounts = [{ role: 'driver', name: 'Demo Driver', phone: '0900000003' }];
    server.reply(routes.health, { ok: true, demo: { code: '123456', accounts } });
    server.reply(routes.requestCode);
    server.reply(routes.verifyCode, { accessToken: 'demo', user: aProvider() });
    const { store } = await renderScreen(SignIn);
    await press('Driver');
    await waitFor(() => expect(store.getState().session.token).toBe('demo'));
  });
});

describe('Profile setup', () => {
  test('a Vietnamese word is never rewritten while it is typed, only when sent', async () => {
    server.reply(routes.saveProfile, aCustomer());
    await renderScreen(ProfileSetup);
    for (const typed of ['Vie', 'Viê', 'Việ'.normalize('NFD'), ' Việt '.normalize('NFD')]) {
      type('Your name', typed);
      expect(screen.getByLabelText('Your name').props.value).toBe(typed);
    }
    await press('Continue');
    await waitFor(() =>
      expect(server.calls(routes.saveProfile)).toEqual([
        { name: 'Việt', role: 'customer', language: 'en' },
      ]),
    );
  });

  test('a driver is told all that is missing, and a refusal keeps the form', async () => {
    server.reply(routes.uploadPhoto, { url: '/photos/1' });
    server.refuse(routes.saveProfile, 'invalid_input', {
      fields: { 'provider.plate': 'Unknown plate' },
    });
    await renderScreen(ProfileSetup);
    fireEvent.press(screen.getByRole('radio', { name: 'Driver' }));
    await press('Send application');
    await screen.findByText('Choose at least one service');
    expect(screen.getByText('Add a photo of your document')).toBeOnTheScreen();
    expect(screen.getAllByText('This is required')).toHaveLength(3);

    type('Your name', 'Test Driver');
    type('Plate number', '59x1-234.56');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Ride' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Motorbike' }));
    await press('Take a photo');
    await screen.findByText('Change the photo');
    await press('Send application');

    await screen.findByText('Unknown plate');
    expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('59x1-234.56');
    expect(server.calls(routes.saveProfile)[0].provider).toEqual({
      serviceTypes: ['ride'],
      vehicleClass: 'bike',
      plate: '59X1-234.56',
      docPhotoUrl: '/photos/1',
    });
  });
});

test('a rejected applicant reads why and can send it again', async () => {
  const user = aProvider({ status: 'pending', statusReason: 'The photo is blurred' });
  const { went } = await renderScreen(Waiting, { user });
  expect(screen.getByText('The photo is blurred')).toBeOnTheScreen();
  await press('Edit and send again');
  expect(went).toEqual([{ name: 'EditProfile' }]);
});

test('leaving an edited profile asks first, and saving it does not', async () => {
  server.reply(routes.saveProfile, aCustomer({ name: 'Renamed' }));
  const { wentBack } = await renderScreen(EditProfile);
  type('Your name', 'Renamed');
  await press('Back');
  await press('Keep editing');
  expect(wentBack()).toBe(false);

  await press('Save');
  await waitFor(() => expect(wentBack()).toBe(true));
});
