import { config } from 'zod';

// The page's content security policy forbids eval. This must run before any schema is made.
config({ jitless: true });
