import { expect, test } from 'vitest'

import published from '../../../docs/openapi.json'
import { openApiDocument } from '../src/openapi/document.ts'
import { OPERATIONS } from '../src/openapi/operations.ts'
import { SCHEMAS } from '../src/openapi/schemas.ts'

import { backendForFile } from './support/index.ts'
import { FEEDBACK, KOELN_TO_BERLIN } from './support/requests.ts'

const QUERIES = { road: '?roadId=A1', place: '?q=Hamburg' }
const BODIES = { RouteCheckRequest: KOELN_TO_BERLIN, FeedbackRequest: FEEDBACK, StandInSwitches: {} }
const backend = await backendForFile()

test('docs/openapi.json is what "npm run openapi" writes', () => {
    expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument())))
})

test.each(OPERATIONS)('$method $path answers as documented', async ({ method, path, query, body, ...documented }) => {
    const answer = await backend[method](path + (QUERIES[query] ?? ''), BODIES[body])

    expect(answer.status).toBe(documented.status ?? 200)
    expect(SCHEMAS[documented.answer].parse(answer.body)).toEqual(answer.body)
})
