import { connect } from 'node:net'
import { text } from 'node:stream/consumers'

export const KOELN_TO_BERLIN = {
    points: [
        { lat: 50.93841, lon: 6.95997 },
        { lat: 52.51704, lon: 13.38886 },
    ],
}

export const FEEDBACK = { category: 'bug', message: 'The A 7 is missing.', appVersion: '0.1.0', osName: 'android' }

/** For requests that fetch would not send: unfinished, unencoded or too long. */
export const rawRequest = async (url: string, bytes: string) => {
    const socket = connect(Number(new URL(url).port), '127.0.0.1')
    socket.write(bytes)
    const [head, body] = (await text(socket)).split('\r\n\r\n')
    return { status: Number(head.split(' ')[1]), body: JSON.parse(body) }
}

export const refusalOf = ({ status, body }) => [status, body.error?.code]
