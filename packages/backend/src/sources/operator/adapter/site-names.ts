import { toRoadId } from '@motorway-traffic/shared'

const JUNCTION_OR_COMPASS = /^(?:A[SKD] |A\d|(?:Nord|Süd|Ost|West)(?:en)?$|[NSOW]$)/

/** The parts of a title such as "A67 | Mannheim | Raststätte Lorsch West", without the road. */
export const titleParts = (title: string): string[] =>
    title
        .split('|')
        .map((part) => part.trim())
        .filter((part) => part !== '' && toRoadId(part) === null)

/** The same place in a title holds a junction for a site that lies off the motorway. */
export const toSiteDirection = (text = ''): string => {
    const town = text.replace(/^Richtung /, '')
    return JUNCTION_OR_COMPASS.test(town) ? '' : town
}
