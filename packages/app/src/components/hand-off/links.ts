import type { LatLon } from '@motorway-traffic/shared'

import type { Device, LinkTarget } from '../../lib/navigation-apps'

interface Journey {
    /** Without one, the other app starts from the phone. */
    origin?: LatLon
    stops: readonly LatLon[]
    destination: LatLon
}

interface LinkFormat {
    maxStops: number
    takesOrigin: boolean
    url: (journey: Journey) => string
}

export const coordinates = ({ lat, lon }: LatLon): string => `${lat.toFixed(6)},${lon.toFixed(6)}`

type Parameter = [name: string, value: string | LatLon | undefined]

// Encoded once and wholly: from iOS 17, one raw pipe makes the system encode every percent sign again.
const withQuery = (base: string, ...parameters: Parameter[]): string => {
    const pairs = parameters.flatMap(([name, value]) =>
        value === undefined
            ? []
            : `${name}=${encodeURIComponent(typeof value === 'string' ? value : coordinates(value))}`
    )
    return `${base}?${pairs.join('&')}`
}

const googleUrl = ({ origin, stops, destination }: Journey): string =>
    withQuery(
        'https://www.google.com/maps/dir/',
        ['api', '1'],
        ['origin', origin],
        ['destination', destination],
        stops.length > 0 ? ['waypoints', stops.map(coordinates).join('|')] : ['dir_action', 'navigate'],
        ['travelmode', 'driving']
    )

const appleUrl = ({ origin, stops, destination }: Journey): string =>
    withQuery(
        'https://maps.apple.com/directions',
        ['source', origin],
        ...stops.map((stop): Parameter => ['waypoint', stop]),
        ['destination', destination],
        ['mode', 'driving']
    )

const olderAppleUrl = ({ origin, destination }: Journey): string =>
    withQuery('https://maps.apple.com/', ['saddr', origin], ['daddr', destination], ['dirflg', 'd'])

const appleTakesStops = ({ platform, osVersion }: Device): boolean => {
    const [major = 0, minor = 0] = osVersion.split('.').map(Number)
    return platform === 'ios' && (major > 18 || (major === 18 && minor >= 4))
}

export const linkFormat = (target: LinkTarget, device: Device): LinkFormat => {
    const installed = device.presence[target] === 'installed'
    switch (target) {
        case 'google':
            // In a phone's browser Google Maps takes three stops and drops the rest.
            return { maxStops: installed ? 5 : 3, takesOrigin: true, url: googleUrl }
        case 'apple':
            return appleTakesStops(device)
                ? { maxStops: 5, takesOrigin: true, url: appleUrl }
                : { maxStops: 0, takesOrigin: true, url: olderAppleUrl }
        case 'waze': {
            const base = installed ? 'waze://' : 'https://waze.com/ul'
            const url = ({ destination }: Journey): string => withQuery(base, ['ll', destination], ['navigate', 'yes'])
            return { maxStops: 0, takesOrigin: false, url }
        }
        case 'geo': {
            const url = ({ destination }: Journey): string =>
                `geo:${coordinates(destination)}?q=${coordinates(destination)}`
            return { maxStops: 0, takesOrigin: false, url }
        }
    }
}
