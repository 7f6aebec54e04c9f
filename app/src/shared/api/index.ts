export { api, paged, read, write } from './api';
export * from './common';
export { errorText, isUnanswered, refusalOf, type ApiError } from './errors';
export * from './orders';
export { SERVER_URL } from './server-url';
