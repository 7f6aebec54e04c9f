export { useCommon } from './common';
export { defineStrings } from './define-strings';
export { useFormat } from './format';
export * from './language';
