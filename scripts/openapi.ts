import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { format, resolveConfig } from 'prettier'

import { openApiDocument } from '../packages/backend/src/openapi/document.ts'

import { ROOT } from './lib/paths.ts'

const file = join(ROOT, 'docs/openapi.json')
await writeFile(
    file,
    await format(JSON.stringify(openApiDocument()), { ...(await resolveConfig(file)), parser: 'json' })
)
