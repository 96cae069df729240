import type { MapStyleElement } from 'react-native-maps'

import { theme } from '../../theme'

const { map, mapPark, mapRoad, mapWater, hairline, outline, textQuiet } = theme.colors

const HIDDEN = [{ visibility: 'off' }]

/** Navy and quiet, so that colour is left to the route and its reports. */
export const GOOGLE_STYLE: MapStyleElement[] = [
    { elementType: 'geometry', stylers: [{ color: map }] },
    { elementType: 'labels.text.fill', stylers: [{ color: textQuiet }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map }] },
    { featureType: 'administrative.country', elementType: 'geometry.stroke', stylers: [{ color: outline }] },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: hairline }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapRoad }] },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapWater }] },
]
