import { ERROR_STATUS } from '@motorway-traffic/shared'
import { z } from 'zod'

import { description, license, name, version } from '../../../../package.json'

import { type Operation, OPERATIONS } from './operations.ts'
import { QUERIES, type SchemaName, SCHEMAS } from './schemas.ts'

const referenceTo = (id: string): string => `#/components/schemas/${id}`

const asJson = (schema: SchemaName): object => ({ 'application/json': { schema: { $ref: referenceTo(schema) } } })

const dropSafeRange = ({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void => {
    if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum
    if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum
}

const components = (): object => {
    const registry = z.registry<{ id: string }>()
    for (const [id, schema] of Object.entries(SCHEMAS)) registry.add(schema, { id })
    const { schemas } = z.toJSONSchema(registry, { io: 'input', uri: referenceTo, override: dropSafeRange })
    // zod writes each as a document of its own.
    for (const schema of Object.values(schemas)) Object.assign(schema, { $id: undefined, $schema: undefined })
    return { schemas }
}

const parametersOf = (query: keyof typeof QUERIES): object[] =>
    Object.entries(z.toJSONSchema(QUERIES[query], { io: 'input' }).properties ?? {}).map(([key, schema]) => ({
        name: key,
        in: 'query',
        required: true,
        schema,
    }))

const responsesOf = ({ status = 200, answer, refusals }: Operation): object => {
    const failures = refusals.map((code) => {
        const codes = refusals.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code])
        return [ERROR_STATUS[code], { description: codes.join(', '), content: asJson('Failure') }] as const
    })
    return { [status]: { description: 'Success', content: asJson(answer) }, ...Object.fromEntries(failures) }
}

const describe = (operation: Operation): object => ({
    summary: operation.summary,
    parameters: operation.query === undefined ? undefined : parametersOf(operation.query),
    requestBody: operation.body === undefined ? undefined : { required: true, content: asJson(operation.body) },
    responses: responsesOf(operation),
})

export const openApiDocument = (): object => ({
    openapi: '3.1.0',
    info: { title: name, version, description, license: { name: license, identifier: license } },
    paths: Object.fromEntries(
        OPERATIONS.map((operation) => [operation.path, { [operation.method]: describe(operation) }])
    ),
    components: components(),
})
