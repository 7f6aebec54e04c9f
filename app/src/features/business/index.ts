export { BusinessCalendar } from './BusinessCalendar';
export { Offerings } from './Offerings';
export { OfferingSlots } from './OfferingSlots';
