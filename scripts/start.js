import { installIfMissing } from './set-up.js';

installIfMissing();
await import('./build-web.js');
process.argv.splice(2, 0, 'demo');
await import('../bin/multiservice.js');
