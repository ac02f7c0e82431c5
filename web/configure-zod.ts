import { config } from 'zod';

// Otherwise zod tries `new Function`, which the Content-Security-Policy reports as a violation.
config({ jitless: true });
