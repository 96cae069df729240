import { existsSync, readdirSync, readFileSync } from 'node:fs'

import type { apiClient } from './api-client.ts'
import { realData } from './real-data.ts'

/** The moment at which each recording was made. */
const RECORDED_AT = {
    recorded: '2026-06-13T19:46:00+02:00',
    'recorded-jams-2025': '2025-06-01T13:55:00+02:00',
    'recorded-jams-2026': '2026-10-25T16:35:00+01:00',
    'recorded-jams-2026-more': '2026-10-25T16:45:00+01:00',
    'recorded-rush-hour-2025': '2025-06-04T07:11:00+02:00',
    'recorded-evening-2025': '2025-06-05T16:29:00+02:00',
    'recorded-incidents-2025': '2025-03-01T12:00:00+01:00',
    'recorded-a81': '2026-10-02T13:32:00+02:00',
}

/** Settings for a backend on the real map with this recording at its own time. */
export const onRecording = (name: keyof typeof RECORDED_AT) => ({
    map: realData('map/germany.osm.pbf'),
    feed: realData('operator', name),
    now: RECORDED_AT[name],
})

/** Those of the named that are there, and each that states its own time, as one made after docs/feed.md does. */
export const recordingsAtHand = (names: readonly (keyof typeof RECORDED_AT)[]) =>
    readdirSync(realData('operator')).flatMap((name) => {
        const timeFile = realData('operator', name, 'now.txt')
        const isOwn = existsSync(timeFile)
        if (!isOwn && !names.some((wanted) => wanted === name)) return []
        const settings = onRecording(name as keyof typeof RECORDED_AT)
        return { name, isOwn, settings: isOwn ? { ...settings, now: readFileSync(timeFile, 'utf8').trim() } : settings }
    })

export const allReports = async ({ get }: ReturnType<typeof apiClient>) => {
    const reports = []
    for (const { id } of (await get('/roads')).body.items)
        reports.push(...(await get(`/reports?roadId=${id}`)).body.items)
    return reports
}

export const readCases = (name: string) => JSON.parse(readFileSync(realData('cases', `${name}.json`), 'utf8'))

interface RoadDistance {
    fromLatLon: [number, number]
    toLatLon: [number, number]
    km: number
    disputed: boolean
}

interface CityPair {
    points: { lat: number; lon: number }[]
    km: number
    disputed: boolean
}

export const cityPairs = (): CityPair[] =>
    readCases('road-distances').routes.map(({ fromLatLon, toLatLon, km, disputed }: RoadDistance) => ({
        points: [fromLatLon, toLatLon].map(([lat, lon]) => ({ lat, lon })),
        km,
        disputed,
    }))
