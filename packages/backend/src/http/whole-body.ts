import type { IncomingMessage } from 'node:http'

import type { MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'
import { ApiFailure } from '../common/errors.ts'

export const MAX_BODY_BYTES = 64 * 1024
const JSON_TYPE = 'application/json'
const ANY_JSON_TYPE = /^application\/json\s*(;|$)/i

const tooLarge = (): ApiFailure => new ApiFailure('body-too-large', `The body is over ${MAX_BODY_BYTES} bytes.`)

const receive = (incoming: IncomingMessage): Promise<Buffer> =>
    new Promise((resolve, reject) => {
        const chunks: Buffer[] = []
        let size = 0
        incoming.on('data', (chunk: Buffer) => {
            size += chunk.length
            if (size > MAX_BODY_BYTES) reject(tooLarge())
            else chunks.push(chunk)
        })
        incoming.on('end', () => resolve(Buffer.concat(chunks)))
        incoming.on('error', () => reject(new ApiFailure('invalid-request', 'The body was cut off.')))
    })

/** Takes in the whole body before any work starts, so that a slow sender holds no place among those in progress. */
export const wholeBody: MiddlewareHandler<ApiEnv> = async (context, next) => {
    const { incoming } = context.env
    if (Number(incoming.headers['content-length']) > MAX_BODY_BYTES) throw tooLarge()
    const type = incoming.headers['content-type'] ?? ''
    if (!ANY_JSON_TYPE.test(type)) {
        throw new ApiFailure('invalid-request', 'Send the body as JSON, with Content-Type: application/json.')
    }
    // Hono's validator refuses spellings that HTTP allows, such as a space before the semicolon.
    if (type !== JSON_TYPE) context.req.raw.headers.set('Content-Type', JSON_TYPE)
    // Hono's Node adapter serves the body from here.
    Object.assign(incoming, { rawBody: await receive(incoming) })
    await next()
}
