export { Account } from './Account';
export { LanguageSync } from './LanguageSync';
export { SavedPlaces } from './SavedPlaces';
