export { routeCheckRoutes } from './route-check-routes.ts'
