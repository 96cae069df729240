import { buildBackend } from './lib/build-backend.ts'
import { buildWeb } from './lib/build-web.ts'
import { ROOT } from './lib/paths.ts'

await buildBackend()

// An install from a git URL runs no prepack, so the web app is built here when npm is working for another folder.
if ((process.env.npm_config_local_prefix ?? ROOT) !== ROOT) await buildWeb()
