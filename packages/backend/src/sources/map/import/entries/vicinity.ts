import type { LatLon } from '@motorway-traffic/shared'
import RBush, { type BBox } from 'rbush'

import { boxAround, kmBetween } from '../../places/geometry.ts'

export type Vicinity<Item> = (position: LatLon, km: number) => Item[]

export const vicinityOf = <Item extends LatLon>(items: Item[]): Vicinity<Item> => {
    const tree = new RBush<BBox & { item: Item }>().load(
        items.map((item) => ({ minX: item.lon, minY: item.lat, maxX: item.lon, maxY: item.lat, item }))
    )
    return (position, km) => {
        const [minX, minY, maxX, maxY] = boxAround(position, km)
        const inBox = tree.search({ minX, minY, maxX, maxY }).map(({ item }) => item)
        return inBox.filter((item) => kmBetween(item, position) <= km)
    }
}
