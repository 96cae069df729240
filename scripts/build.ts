import { buildBackend } from './lib/build-backend.ts'
import { buildWeb } from './lib/build-web.ts'

await buildBackend()
await buildWeb()
