export { BookingDetail } from './BookingDetail';
export { BusinessList } from './BusinessList';
export { OfferingDetail } from './OfferingDetail';
