export { useCommon } from './common';
export { defineStrings } from './define-strings';
export { useFormat } from './format';
export {
  languageChosen,
  languageSlice,
  selectLanguage,
  useUiLanguage,
  type WithLanguage,
} from './language';
