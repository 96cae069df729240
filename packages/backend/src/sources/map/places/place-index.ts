import type { Place } from '@motorway-traffic/shared'
import Database from 'libsql'

export interface PlaceIndex {
    search: (query: string) => Place[]
    close: () => void
}

export const openPlaceIndex = (placesFile: string): PlaceIndex => {
    const db = new Database(placesFile)
    const select = db.prepare(`SELECT 'p' || rowid AS placeId, label, '' AS detail, 'town' AS kind, lat, lon
        FROM places WHERE label LIKE ? || '%' ORDER BY population DESC LIMIT 8`)
    return { search: (query) => select.all(query) as Place[], close: () => void db.close() }
}
