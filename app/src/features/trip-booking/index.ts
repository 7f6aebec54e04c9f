export { TripBooking } from './TripBooking';
