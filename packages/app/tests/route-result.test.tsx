import { screen, waitFor } from '@testing-library/react-native'

import { pull } from './support/actions'
import { backend, refusal } from './support/fake-backend'
import { renderApp } from './support/render-app'
import { letPass, pointsThrough, tripMeeting, tripThrough } from './support/stored-trips'

const openClearRoute = async () => {
    backend.on('/route-check', () => tripMeeting())
    await renderApp('RouteResult', tripThrough(pointsThrough('Köln', 'Aachen')))
    await screen.findByTestId('verdict-clear')
}

test('the check sends no names or departure, and pulling the list asks again', async () => {
    await openClearRoute()
    pull()
    await waitFor(() => expect(backend.requestsTo('/route-check')).toHaveLength(2))
    const points = [
        { lat: 50, lon: 7.5 },
        { lat: 50.125, lon: 7.75 },
    ]
    expect(backend.requestsTo('/route-check')[1]!.body).toEqual({ points, through: [], vehicle: null, nearby: false })
})

test('when its own refresh fails, a clear road is unknown after five minutes', async () => {
    await openClearRoute()
    backend.on('/route-check', () => refusal('internal'))
    letPass(4)
    pull()
    await screen.findByText(/^The server has a problem/)
    expect(screen.getByTestId('verdict-clear')).toBeOnTheScreen()

    letPass(2)
    expect(await screen.findByTestId('verdict-unknown')).toHaveTextContent(/out of date/)
})
