import type { DataSource } from '@motorway-traffic/shared'

import { appBuilder, type AppSettings } from './app.ts'
import type { Api } from './common/api.ts'
import { feedbackRoutes } from './modules/feedback/feedback-routes.ts'
import { openFeedbackStore } from './modules/feedback/feedback-store.ts'
import { healthRoutes } from './modules/health/health-routes.ts'
import { mapRoutes } from './modules/map/map-routes.ts'
import { placesRoutes } from './modules/places/places-routes.ts'
import { roadsRoutes } from './modules/roads/roads-routes.ts'
import { routeCheckRoutes } from './modules/route-check/route-check-routes.ts'
import { standInRoutes } from './modules/stand-in/stand-in-routes.ts'
import { openSources, type SourceSettings } from './open-sources.ts'
import { type Endpoint, type RunningServer, serve } from './server.ts'
import { openDrawing } from './sources/map/drawing/drawing.ts'
import { openPlaceIndex } from './sources/map/places/place-index.ts'
import { openRouter } from './sources/map/routing/router.ts'
import { withOwnWatchers } from './sources/operator/own-watchers.ts'

export type BackendSettings = SourceSettings & Endpoint & AppSettings

interface RunningBackend extends RunningServer {
    source: DataSource
    api: () => Api
}

export const startBackend = async (settings: BackendSettings): Promise<RunningBackend> => {
    const { dataDir, clock, log } = settings
    const sources = await openSources(settings)
    const { standIn } = sources
    const { source } = sources.feed
    const store = openFeedbackStore(dataDir, log)
    const buildApp = appBuilder(settings)

    // A new map gets new modules, so that nothing which they have cached outlives the old one.
    const onMap = sources.followMap((map) => {
        const places = openPlaceIndex(map.placesFile)
        const router = openRouter(map.tilesFile)
        const { feed, unwatch } = withOwnWatchers(sources.feed)
        const app = buildApp(healthRoutes({ feed, mapDate: map.mapDate, clock }), [
            routeCheckRoutes({ router, feed, places, clock }),
            mapRoutes({ drawing: openDrawing({ router, places, tilesFile: map.tilesFile }), source, clock }),
            placesRoutes({ places, source, clock }),
            roadsRoutes({ feed, router, places, clock }),
            feedbackRoutes({ store, source, clock }),
            ...(standIn === null ? [] : [standInRoutes({ standIn, clock })]),
        ])
        const close = (): void => {
            unwatch()
            places.close()
        }
        return { app, close }
    })
    const api = (): Api => onMap.current().app
    const server = await serve((request, bindings) => api().fetch(request, bindings), settings)

    return {
        url: server.url,
        source,
        api,
        close: async () => {
            await server.close()
            await sources.feed.stop()
            onMap.close()
        },
    }
}
