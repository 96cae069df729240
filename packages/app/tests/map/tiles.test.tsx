import { OVERVIEW_TILE, type TileAddress } from '@motorway-traffic/shared'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import { useTiles } from '../../src/components/map/use-tiles'
import { useBackendClock } from '../../src/lib/backend-clock'
import { useConnection } from '../../src/stores/connection'
import { backend } from '../support/fake-backend'
import { restartStores } from '../support/restartable-zustand'

import { tileWith } from './invented-tile'

const NEAR = { z: 9, x: 265, y: 171 }

const serve = (source: string) =>
    backend.on('/map-tiles', ({ body }) => ({
        source,
        tiles: (body as { tiles: TileAddress[] }).tiles.map((tile) => tileWith(tile)),
    }))
const asked = () => backend.requestsTo('/map-tiles').map(({ body }) => body)
const untilHeld = (result: { current: object }, keys: string[]) =>
    waitFor(() => expect(Object.keys(result.current).sort()).toEqual(keys))

const visitAndRestart = async () => {
    const { result, unmount } = renderHook(() => useTiles())
    await untilHeld(result, ['4/8/5'])
    unmount()
    await restartStores()
}

test('the overview is kept on the device, and nearer tiles are asked for once there is a connection', async () => {
    serve('live')
    await visitAndRestart()
    useConnection.setState({ offline: true })
    const { result } = renderHook(() => useTiles([NEAR]))
    await untilHeld(result, ['4/8/5'])
    act(() => useConnection.setState({ offline: false }))
    await untilHeld(result, ['4/8/5', '9/265/171'])
    expect(asked()).toEqual([{ tiles: [OVERVIEW_TILE] }, { tiles: [NEAR] }])
})

test("the stand-in's overview is not used once the backend has gone live", async () => {
    serve('sample')
    await visitAndRestart()
    serve('live')
    useBackendClock.setState({ source: 'live' })
    await untilHeld(renderHook(() => useTiles()).result, ['4/8/5'])
    expect(asked()).toHaveLength(2)
})
