import * as z from 'zod';

// The content security policy forbids eval. This has to run before any schema is built.
z.config({ jitless: true });
