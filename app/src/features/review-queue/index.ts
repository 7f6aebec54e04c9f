export { AdminUsers } from './AdminUsers';
export { ReviewQueue } from './ReviewQueue';
