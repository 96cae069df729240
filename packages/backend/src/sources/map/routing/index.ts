export { MAX_SNAP_DISTANCE_M } from './engine-config.ts'
export { blankPath, type Path, type Route, type RouteEdge } from './route.ts'
export { openRouter, type Router } from './router.ts'
