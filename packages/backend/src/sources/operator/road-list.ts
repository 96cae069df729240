import { compareRoadIds, type Road, roadDisplayName } from '@motorway-traffic/shared'

export const toRoads = (roadIds: Iterable<string>): Road[] =>
    [...new Set(roadIds)].sort(compareRoadIds).map((id) => ({ id, displayName: roadDisplayName(id) }))
