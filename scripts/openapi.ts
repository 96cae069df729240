import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { format, resolveConfig } from 'prettier'

import { openApiDocument } from '../packages/backend/src/http/openapi-document.ts'
import { startTestBackend } from '../packages/backend/tests/support/test-backend.ts'

import { ROOT } from './lib/paths.ts'

const backend = await startTestBackend()
const document = openApiDocument(backend.api())
await backend.close()

const file = join(ROOT, 'docs/openapi.json')
await writeFile(file, await format(JSON.stringify(document), { ...(await resolveConfig(file)), parser: 'json' }))
