import { z } from 'zod'

// Must run before any schema is built: zod would try `eval`, which the web build's content security policy forbids.
z.config({ jitless: true })
