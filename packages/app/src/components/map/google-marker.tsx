import { type ReactElement, useEffect, useState } from 'react'
import { type MapMarkerProps, Marker } from 'react-native-maps'

const CENTRE = { x: 0.5, y: 0.5 }
const FIRST_PAINT_MS = 500

/** Google copies a marker's view on every frame while it tracks it, so tracking ends once the view is painted. */
export const GoogleMarker = (props: MapMarkerProps): ReactElement => {
    const [painted, setPainted] = useState(false)
    useEffect(() => {
        const timer = setTimeout(() => setPainted(true), FIRST_PAINT_MS)
        return () => clearTimeout(timer)
    }, [])
    return <Marker anchor={CENTRE} tracksViewChanges={!painted} {...props} />
}
