export { MAX_SNAP_DISTANCE_M } from './engine-config.ts'
export type { Route, RouteEdge, Router } from './route.ts'
export { openRouter } from './router.ts'
