import { z } from 'zod';

// The web app's content policy forbids the `new Function` that zod would otherwise try.
z.config({ jitless: process.env.EXPO_OS === 'web' });
