import type { IncomingMessage } from 'node:http'
import type { Socket } from 'node:net'

import ipaddr from 'ipaddr.js'
import proxyAddress from 'proxy-addr'

// Some load balancers append the client's port, which is new for each connection. A closed socket has no address.
const withoutPort = (address = ''): string => address.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2')

/** One IPv6 subscriber holds a whole /64, so that is what counts as a client. */
const networkOf = (address: string): string => {
    if (!address.includes(':') || !ipaddr.isValid(address)) return address
    const parsed = ipaddr.process(address)
    return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}

/** Tells clients apart. X-Forwarded-For is read from the right, and only as far as trusted proxies wrote it. */
export const clientKeyBehind = (trustedProxies: string[]): ((incoming: IncomingMessage) => string) => {
    const isTrusted = proxyAddress.compile(trustedProxies)
    return (incoming) => networkOf(withoutPort(proxyAddress(incoming, isTrusted)))
}

/** The same for a connection, before any request. Null for a trusted proxy. */
export const peerKeyBehind = (trustedProxies: string[]): ((socket: Socket) => string | null) => {
    const isTrusted = proxyAddress.compile(trustedProxies)
    return ({ remoteAddress = '' }) => (isTrusted(remoteAddress, 0) ? null : networkOf(remoteAddress))
}
