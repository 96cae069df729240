import type { DataSource } from '@motorway-traffic/shared'

import { createApp } from './app.ts'
import type { RateLimit } from './http/rate-limit.ts'
import { chargingRoutes } from './modules/charging/charging-routes.ts'
import { feedbackRoutes } from './modules/feedback/feedback-routes.ts'
import { openFeedbackStore } from './modules/feedback/feedback-store.ts'
import { healthRoutes } from './modules/health/health-routes.ts'
import { parkingRoutes } from './modules/parking/parking-routes.ts'
import { placesRoutes } from './modules/places/places-routes.ts'
import { reportsRoutes } from './modules/reports/reports-routes.ts'
import { roadsRoutes } from './modules/roads/roads-routes.ts'
import { routeCheckRoutes } from './modules/route-check/route-check-routes.ts'
import { standInRoutes } from './modules/stand-in/stand-in-routes.ts'
import { openSources, type SourceSettings } from './open-sources.ts'
import { type Endpoint, type RunningServer, serve } from './server.ts'
import { openPlaceIndex } from './sources/map/places/place-index.ts'
import { openRouter } from './sources/map/routing/router.ts'

export interface BackendSettings extends SourceSettings, Endpoint {
    limit: RateLimit
    webDir?: string | undefined
}

interface RunningBackend extends RunningServer {
    source: DataSource
}

export const startBackend = async (settings: BackendSettings): Promise<RunningBackend> => {
    const { dataDir, webDir, limit, clock, log } = settings
    const { map, feed, standIn } = await openSources(settings)
    const { source } = feed
    const places = openPlaceIndex(map.placesFile)

    const health = healthRoutes({ feed, mapDate: map.mapDate, clock })
    const modules = [
        routeCheckRoutes({ router: openRouter(map.tilesFile), feed, places, clock }),
        placesRoutes({ places, source, clock }),
        roadsRoutes({ feed, clock }),
        reportsRoutes({ feed, clock }),
        parkingRoutes({ feed, clock }),
        chargingRoutes({ feed, clock }),
        feedbackRoutes({ store: openFeedbackStore(dataDir, log), source, clock }),
        ...(standIn === null ? [] : [standInRoutes({ standIn, clock })]),
    ]
    const server = await serve(createApp({ health, modules, webDir, limit, clock, log }), settings)

    return {
        url: server.url,
        source,
        close: async () => {
            await server.close()
            await feed.stop()
            places.close()
        },
    }
}
