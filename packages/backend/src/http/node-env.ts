import type { HttpBindings } from '@hono/node-server'

export interface NodeEnv {
    Bindings: HttpBindings
}
