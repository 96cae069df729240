import { STATUS_CODES } from 'node:http'
import type { Duplex } from 'node:stream'

import { ERROR_STATUS } from '@motorway-traffic/shared'

import { ApiFailure } from '../common/errors.ts'

import { failureBody } from './failures.ts'

export const unreadableRequest = (nodeCode?: string): ApiFailure => {
    if (nodeCode === 'ERR_HTTP_REQUEST_TIMEOUT')
        return new ApiFailure('request-timeout', 'The request came too slowly.')
    const reason = nodeCode === 'HPE_HEADER_OVERFLOW' ? 'is too long' : 'is malformed or not percent-encoded'
    return new ApiFailure('invalid-request', `The address or a header ${reason}.`)
}

/** Node gives up on these before the app sees them, and would answer with no body. */
export const refuseUnreadable = (error: NodeJS.ErrnoException, socket: Duplex): void => {
    const failure = unreadableRequest(error.code)
    const status = ERROR_STATUS[failure.code]
    const body = JSON.stringify(failureBody(failure))
    const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`
    if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`)
    socket.destroy()
}
