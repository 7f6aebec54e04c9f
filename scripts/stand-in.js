import { installIfMissing } from './set-up.js';

installIfMissing();
process.argv.splice(2, 0, 'stand-in');
await import('../bin/multiservice.js');
