export * from './fields';
export { PhotoField } from './PhotoField';
export { UnsavedGuard } from './UnsavedGuard';
export * from './use-field';
export * from './use-zod-form';
