import { z } from 'zod';

// The content security policy forbids eval, and zod tries it as each schema is made unless told first.
z.config({ jitless: true });
