import type { Page } from 'playwright-core'

export const TOWNS = {
    Aachen: [50.776, 6.084],
    Berlin: [52.52, 13.405],
    Braunschweig: [52.269, 10.521],
    Bremen: [53.076, 8.807],
    Dortmund: [51.514, 7.465],
    Dresden: [51.05, 13.738],
    Frankfurt: [50.111, 8.682],
    Hamburg: [53.551, 9.994],
    Hannover: [52.376, 9.732],
    Karlsruhe: [49.007, 8.404],
    Köln: [50.94, 6.96],
    Magdeburg: [52.121, 11.628],
} as const

export type Town = keyof typeof TOWNS

export const positionOf = (town: Town) => ({ lat: TOWNS[town][0], lon: TOWNS[town][1] })

/** Restarts the app with these routes in its storage, listed in this order. `here` is where "My location" was. */
export const storeRoutes = async (page: Page, routes: Record<string, (Town | { here: Town })[]>, extra = {}) => {
    const records = Object.entries(routes).map(([name, towns], index) => {
        const createdAt = new Date(Date.UTC(2026, 0, 1) - index).toISOString()
        const points = towns.map((town, order) =>
            typeof town === 'string'
                ? { label: town, placeId: town, order, ...positionOf(town) }
                : { label: 'My location', placeId: 'my-location', order, ...positionOf(town.here) }
        )
        return { id: `route-${index}`, name, points, createdAt, updatedAt: createdAt, lastCheckedAt: null, ...extra }
    })
    await page.evaluate((all) => {
        for (const record of all) localStorage.setItem(`route:1:${record.id}`, JSON.stringify(record))
    }, records)
    await page.reload()
}
