export { parkingRoutes } from './parking-routes.ts'
