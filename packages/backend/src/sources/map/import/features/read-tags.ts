import type { Tags } from '../pbf/decode-block.ts'

const MAX_NAME_LENGTH = 120
const POSTCODE = /^\d{5}$/
const OTHER_NAME_KEYS = ['name:de', 'name:en', 'official_name', 'short_name', 'alt_name', 'loc_name', 'old_name']
const PLACE_TYPES = 'city town municipality village hamlet borough suburb quarter neighbourhood'.split(' ')
const SMALL_ROADS = 'unclassified residential living_street service road pedestrian'.split(' ')
const STREET_TYPES = new Set(['trunk', 'primary', 'secondary', 'tertiary', ...SMALL_ROADS])
const LOCAL_RAILWAYS = ['subway', 'light_rail', 'funicular', 'miniature', 'monorail']

export const WANTED_KEYS: ReadonlySet<string> = new Set([
    ...['name', ...OTHER_NAME_KEYS, 'place', 'population', 'postal_code', 'highway', 'ref', 'railway', 'station'],
    ...['aeroway', 'iata', 'aerodrome', 'aerodrome:type'],
    ...['addr:street', 'addr:place', 'addr:housenumber', 'addr:postcode', 'addr:city', 'addr:suburb'],
])

/** What an address or a piece of a named road says of its street. Any part may be missing. */
export interface StreetMark {
    street?: string
    number?: string
    postcode?: string
    city?: string
    suburb?: string
    otherNames?: string[]
    isRoad?: true
}

/** Whatever has a name and is no street. There are few enough to keep in memory. */
export interface Landmark {
    kind: 'settlement' | 'station' | 'airport' | 'terminal' | 'junction' | 'rest-area'
    name: string
    otherNames: string[]
    placeType?: string
    population?: number
    iata?: string
    /** An airfield, an underground station, an exit with no number or a rest area with no services. */
    isMinor?: boolean
}

const cleaned = (text: string | undefined): string | undefined => {
    const trimmed = text?.replace(/\p{Cc}/gu, ' ').trim()
    return trimmed === undefined || trimmed === '' || trimmed.length > MAX_NAME_LENGTH ? undefined : trimmed
}

const otherNamesOf = (tags: Tags): string[] =>
    OTHER_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []).flatMap((name) => cleaned(name) ?? [])

export const isRoad = ({ highway = '' }: Tags): boolean => STREET_TYPES.has(highway) || highway === 'motorway'

export const readRoad = (tags: Tags): StreetMark | null => {
    const street = cleaned(tags.name)
    if (street === undefined || !STREET_TYPES.has(tags.highway ?? '')) return null
    return { street, otherNames: otherNamesOf(tags), isRoad: true }
}

export const readAddress = (tags: Tags): StreetMark | null => {
    const street = cleaned(tags['addr:street'] ?? tags['addr:place'])
    const ofPlace: Tags = PLACE_TYPES.includes(tags.place ?? '') ? tags : {}
    const postcode = POSTCODE.exec(tags['addr:postcode'] ?? ofPlace.postal_code ?? '')?.[0]
    if (street === undefined && postcode === undefined) return null
    const city = cleaned(tags['addr:city'] ?? ofPlace.name)
    return { street, postcode, city, number: cleaned(tags['addr:housenumber']), suburb: cleaned(tags['addr:suburb']) }
}

const isPublicAirport = (tags: Tags, name: string): boolean =>
    (tags['aerodrome:type'] ?? tags.aerodrome) === 'international' ||
    (tags.iata !== undefined && /\b(flughafen|airport)\b/i.test(name))

export const readLandmark = (tags: Tags): Landmark | null => {
    if (tags.aeroway === 'terminal') return { kind: 'terminal', name: '', otherNames: [] }
    const name = cleaned(tags.name)
    if (name === undefined) return null
    if (tags.highway === 'motorway_junction') {
        return { kind: 'junction', name, otherNames: otherNamesOf(tags), isMinor: tags.ref === undefined }
    }
    if (tags.highway === 'services' || tags.highway === 'rest_area') {
        return { kind: 'rest-area', name, otherNames: otherNamesOf(tags), isMinor: tags.highway === 'rest_area' }
    }
    if (tags.aeroway === 'aerodrome') {
        const isMinor = !isPublicAirport(tags, name)
        return { kind: 'airport', name, otherNames: otherNamesOf(tags), iata: cleaned(tags.iata), isMinor }
    }
    if (tags.railway === 'station' || tags.railway === 'halt') {
        const isMinor = LOCAL_RAILWAYS.includes(tags.station ?? '')
        return { kind: 'station', name, otherNames: otherNamesOf(tags), isMinor }
    }
    if (!PLACE_TYPES.includes(tags.place ?? '')) return null
    const population = Number(/\d+/.exec(tags.population?.replace(/[., ](?=\d{3})/g, '') ?? '')?.[0] ?? 0)
    return { kind: 'settlement', name, otherNames: otherNamesOf(tags), placeType: tags.place, population }
}
