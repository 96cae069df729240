import { type Answer, ERROR_STATUS, type ErrorCode, failureSchema, SECOND_MS } from '@motorway-traffic/shared'
import NetInfo from '@react-native-community/netinfo'
import type { z } from 'zod'

import { adoptBackendTime } from '../lib/backend-clock'
import { parseJson } from '../lib/parse-json'

import { backendAddress, refuseInsecureAddress } from './backend-address'
import { RequestFailure } from './request-failure'

const TIME_LIMIT_MS = 10 * SECOND_MS

interface Call<Result> {
    path: string
    schema: z.ZodType<Result>
    query?: Record<string, string>
    /** Makes it a POST. */
    body?: unknown
}

const isKnownCode = (code: string): code is ErrorCode => Object.hasOwn(ERROR_STATUS, code)

const refusalIn = (text: string): RequestFailure => {
    const error = parseJson(text, failureSchema)?.error
    return error !== undefined && isKnownCode(error.code)
        ? new RequestFailure(error.code, error.pointIndex)
        : new RequestFailure('unavailable')
}

const exchange = async <Result>({ path, query, body }: Call<Result>): Promise<{ ok: boolean; text: string }> => {
    const url = `${backendAddress()}${path}${query === undefined ? '' : `?${new URLSearchParams(query).toString()}`}`
    const post = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }
    const limit = new AbortController()
    const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS)
    try {
        const response = await fetch(url, { signal: limit.signal, ...(body === undefined ? {} : post) })
        return { ok: response.ok, text: await response.text() }
    } catch {
        if (limit.signal.aborted) throw new RequestFailure('timeout')
        throw new RequestFailure((await NetInfo.fetch()).isConnected === false ? 'offline' : 'unreachable')
    } finally {
        clearTimeout(timer)
    }
}

/** The app's only way to the network. It rejects with a RequestFailure. */
export const callBackend = async <Result extends Answer>(call: Call<Result>): Promise<Result> => {
    refuseInsecureAddress()
    const { ok, text } = await exchange(call)
    if (!ok) throw refusalIn(text)
    const answer = parseJson(text, call.schema)
    if (answer === undefined) throw new RequestFailure('bad-answer')
    adoptBackendTime(answer, backendAddress())
    return answer
}
