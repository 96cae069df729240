import { screen, userEvent } from '@testing-library/react-native'

import { AboutScreen } from '../src/screens/about-screen'

import { navigation, renderApp } from './support/render-app'

jest.mock('../src/screens/about-screen', () => ({
    AboutScreen: Object.defineProperty(jest.fn(), 'name', { value: 'AboutScreen' }),
}))

beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    jest.mocked(AboutScreen).mockImplementation(() => {
        throw new Error('broken')
    })
    await renderApp('About')
})

test('a screen that crashes says so, and can be tried again', async () => {
    expect(screen.getByRole('alert')).toBeOnTheScreen()
    jest.mocked(AboutScreen).mockReturnValue(<></>)
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }))
    expect(screen.queryByRole('alert')).toBeNull()
})

test('a screen that crashes can be left', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Back' }))
    expect(navigation.getCurrentRoute()?.name).toBe('SavedRoutes')
})
