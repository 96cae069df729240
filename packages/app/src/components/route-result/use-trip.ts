import type { RouteCheck } from '../../hooks/use-route-check'

export interface Trip {
    id: string
    check: RouteCheck
    refresh: () => void
}
