import { OVERVIEW_TILE } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import published from '../../../docs/openapi.json'
import { openApiDocument } from '../src/http/openapi-document.ts'

import { backendForFile } from './support/index.ts'
import { FEEDBACK, KOELN_TO_BERLIN } from './support/requests.ts'

const QUERIES = 'roadId=A1&q=Hamburg'
const BODIES = { '/feedback': FEEDBACK, '/stand-in': {}, '/map-tiles': { tiles: [OVERVIEW_TILE] } }
const backend = await backendForFile()
const routes = backend.api().openAPIRegistry.definitions.flatMap(({ route }) => route ?? [])

test('docs/openapi.json is what "npm run openapi" writes', () => {
    expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument(backend.api()))))
})

test.each(routes)('$method $path answers as documented', async ({ method, path, responses }) => {
    const { status, body } = await backend[method](`${path}?${QUERIES}`, BODIES[path] ?? KOELN_TO_BERLIN)

    expect(status).toBeLessThan(300)
    expect(responses[status].content['application/json'].schema.parse(body)).toEqual(body)
})
