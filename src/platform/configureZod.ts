import { z } from 'zod';

// Compiling a parser with `new Function` is slow on Hermes, so only the
// schemas that ask for it with `z.compile` do so.
z.config({ jitless: true });
