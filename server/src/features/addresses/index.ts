export { openAddressBook, type AddressBook } from './address-book';
