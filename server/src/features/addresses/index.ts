export { openAddressBook, type AddressBook } from './address-book';
export { installAddresses } from './routes';
