import type { Place } from '@motorway-traffic/shared'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { StackParams } from '../../src/navigation/screen-params'
import { backend } from '../support/fake-backend'
import { navigation } from '../support/render-app'

const place = (label: string, detail: string, lat: number, kind: Place['kind'] = 'town'): Place => ({
    placeId: `${label}/${detail}`,
    label,
    detail,
    kind,
    lat,
    lon: 9,
    importance: 6,
})

export const PLACES = [
    place('Köln', 'Nordrhein-Westfalen', 50.9),
    place('Berlin', '', 52.5),
    place('Kassel', 'Hessen', 51.3),
    place('Düsseldorf', 'Nordrhein-Westfalen', 51.2),
    place('Dülmen', 'Nordrhein-Westfalen', 51.8),
    place('Hauptstraße', 'Kassel', 51.31, 'street'),
    place('Hauptstraße', 'Berlin', 52.51, 'street'),
]

export const placesFor = (query = '') => ({
    items: PLACES.filter(({ label }) => label.toLowerCase().startsWith(query.toLowerCase())),
})

export const servePlaces = () => backend.on('/places', ({ query }) => placesFor(query.q))

export const field = (label: string) => screen.getByLabelText(label)
export const type = (label: string, text: string) => fireEvent.changeText(field(label), text)

export const screenNames = () => navigation.getRootState().routes.map(({ name }) => name)

export const shownResult = async () => {
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('RouteResult'))
    return navigation.getCurrentRoute()?.params as StackParams['RouteResult']
}

export const shownLabels = async () => (await shownResult()).trip.points.map(({ label }) => label)

export const pointsNamed = (...labels: string[]) =>
    labels.map((label, order) => {
        const [{ lat, lon, placeId }] = placesFor(label).items as [Place]
        return { label, lat, lon, placeId, order }
    })
