import { routes, shiftDate } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MARKET, press, renderScreen, server } from '../../testing';
import { OfferingDetail } from '.';

const night = (date, booked) => ({
  id: date,
  offeringId: 'room',
  start: `${date}T07:00:00Z`,
  end: `${shiftDate(date, 1)}T05:00:00Z`,
  capacity: 1,
  booked,
});
const day = (date) => screen.getByRole('checkbox', { name: `${date}/03/2030` });

test('a stay may end on a full night but not cross it, and a retry keeps its id', async () => {
  server.reply(routes.offering, {
    id: 'room',
    businessId: 'hotel',
    type: 'hotel',
    title: 'Phòng đôi',
    priceVnd: 500_000,
    unit: 'night',
    description: '',
    today: '2030-03-04',
    business: { name: 'Hẻm Nhỏ', premises: MARKET, open: true },
    slots: [night('2030-03-05', 0), night('2030-03-06', 0), night('2030-03-07', 1)],
  });
  server.fail(routes.createBooking, 'timeout');
  await renderScreen(OfferingDetail, { params: { offeringId: 'room' } });
  await screen.findByText('March, 2030');
  expect(day('07')).toBeDisabled();
  fireEvent.press(day('05'));
  expect(day('08')).toBeDisabled();
  fireEvent.press(day('07'));
  expect(screen.getByText('1,000,000 VND')).toBeOnTheScreen();

  await press('Request booking');
  await screen.findByText(/took too long/);
  await press('Request booking');
  await waitFor(() => expect(server.calls(routes.createBooking)).toHaveLength(2));
  const [first, second] = server.calls(routes.createBooking);
  expect(first).toMatchObject({
    startDate: '2030-03-05',
    endDate: '2030-03-07',
    totalVnd: 1_000_000,
  });
  expect(second).toEqual(first);
});
