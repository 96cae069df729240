export { chargingRoutes } from './charging-routes.ts'
