import type { LatLon } from '@motorway-traffic/shared'

import type { Located } from '../features/read-features.ts'
import type { StreetMark } from '../features/read-tags.ts'

import { cellOf } from './cells.ts'

/** Keeps towns of one name apart. */
const REGION_DEGREES = 0.25

/** How often addresses in one region give this town and postcode, and their centre. */
export interface Mention extends LatLon {
    city: string | undefined
    postcode: string | undefined
    count: number
    namesStreets: boolean
}

/** What the addresses say of towns and postcodes. It grows with the area covered, not with their number. */
export interface AddressSurvey {
    add: (mark: Located<StreetMark>) => void
    mentions: Map<string, Mention>
    cityByCell: Map<number, { city: string; lead: number }>
}

export const createAddressSurvey = (): AddressSurvey => {
    const mentions: AddressSurvey['mentions'] = new Map()
    const cityByCell: AddressSurvey['cityByCell'] = new Map()

    const mention = ({ city, postcode, street, lat, lon }: Located<StreetMark>): void => {
        const key = `${city}|${postcode}|${Math.floor(lat / REGION_DEGREES)}|${Math.floor(lon / REGION_DEGREES)}`
        const known = mentions.get(key) ?? { city, postcode, lat, lon, count: 0, namesStreets: false }
        if (++known.count === 1) mentions.set(key, known)
        known.lat += (lat - known.lat) / known.count
        known.lon += (lon - known.lon) / known.count
        known.namesStreets ||= street !== undefined
    }

    // A majority vote that needs one counter a cell.
    const vote = (cell: number, city: string): void => {
        const leader = cityByCell.get(cell)
        if (leader === undefined || leader.lead === 0) cityByCell.set(cell, { city, lead: 1 })
        else leader.lead += leader.city === city ? 1 : -1
    }

    const add: AddressSurvey['add'] = (mark) => {
        if (mark.city !== undefined || mark.postcode !== undefined) mention(mark)
        if (mark.city !== undefined && mark.street !== undefined) vote(cellOf(mark), mark.city)
    }
    return { add, mentions, cityByCell }
}
