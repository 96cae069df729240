export { type FeedDependencies, roadsRoutes } from './roads-routes.ts'
export { lookUpRoad } from './roads-service.ts'
