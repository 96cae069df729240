import { type LatLon, type MapTile, type TileAddress, toWorld, worldToTile } from '@motorway-traffic/shared'

export const tileWith = (address: TileAddress, towns: Record<string, [LatLon, fromZoom: number]> = {}): MapTile => {
    const grid = { ...address, size: 65_536 }
    const labels = Object.entries(towns).map(([text, [place, fromZoom]]) => {
        const { x, y } = worldToTile(grid, toWorld(place))
        return { text, x: Math.round(x), y: Math.round(y), fromZoom }
    })
    return { ...grid, roads: { motorway: 'M0 0l9 9' }, signs: [], towns: labels }
}
