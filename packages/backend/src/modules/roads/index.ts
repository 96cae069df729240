export { type FeedParts, roadsRoutes } from './roads-routes.ts'
export { lookUpRoad } from './roads-service.ts'
