import type { ChargingStation } from '@motorway-traffic/shared'
import { screen, userEvent } from '@testing-library/react-native'

import type { StackParams, TabParams } from '../src/navigation/screen-params'

import { backend } from './support/fake-backend'
import { loggedErrors } from './support/logged-errors'
import { navigation, renderApp } from './support/render-app'
import { areaWith, closureAt, listingOf, pointsThrough, tripMeeting, tripThrough } from './support/stored-trips'

const report = closureAt('Düren')
const points = pointsThrough('Köln', 'Düren', 'Aachen')
const station: ChargingStation = {
    id: 'c1',
    roadId: 'A4',
    name: 'Frechen Nord',
    lat: 50,
    lon: 7,
    direction: 'Aachen',
    provider: 'Beispiel-Ladenetz',
    address: null,
    connectors: [{ plugType: 'Typ 2', powerKw: 22 }],
    chargePointCount: 2,
}

// Typed by the navigators' own lists, so that a new screen cannot be left out.
const TABS: Record<keyof TabParams, [label: string, text: string]> = {
    SavedRoutes: ['Route check', 'No saved routes yet'],
    Motorways: ['Motorways', 'A 4'],
    Services: ['Services', 'Choose a motorway or route'],
    More: ['More', 'Open-source licences'],
}
type StackName = Exclude<keyof StackParams, 'Tabs'>
const STACK: { [Name in StackName]: [params: StackParams[Name], text: string | RegExp] } = {
    RouteEditor: [tripThrough(points), 'Add stop'],
    RouteResult: [tripThrough(points), /A 4 closed at Düren/],
    MotorwayDetail: [{ roadId: 'A4' }, 'No traffic reports'],
    ReportDetail: [{ report, dataAt: report.fetchedAt }, 'Open in navigation app'],
    RestAreaDetail: [{ area: areaWith(12) }, 'Rur-Scholle'],
    ChargingDetail: [{ station }, '22 kW'],
    ServiceScope: [undefined, 'A 4'],
    Feedback: [undefined, 'Suggestion'],
    About: [undefined, 'Traffic data'],
    Licences: [undefined, '@babel/runtime'],
}

beforeEach(() => {
    backend.on('/roads', () => ({ items: [{ id: 'A4', displayName: 'A 4' }] }))
    backend.on('/reports', () => listingOf([report]))
    backend.on('/route-check', () => tripMeeting([report]))
})

test.each(Object.entries(TABS))('the tab %s opens its screen', async (name, [label, text]) => {
    await renderApp()
    await userEvent.press(screen.getByLabelText(label))
    expect(navigation.getCurrentRoute()?.name).toBe(name)
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen()
    expect(await screen.findByText(text)).toBeOnTheScreen()
    expect(loggedErrors).toEqual([])
})

test.each(Object.entries(STACK))('%s renders', async (name, [params, text]) => {
    await renderApp(name as StackName, params)
    expect(await screen.findByText(text)).toBeOnTheScreen()
    expect(loggedErrors).toEqual([])
})
