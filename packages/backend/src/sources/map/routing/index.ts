export { MAX_SNAP_DISTANCE_M } from './engine-config.ts'
export type { Route, RouteEdge } from './route.ts'
export { openRouter, type Router } from './router.ts'
