import { screen, userEvent } from '@testing-library/react-native'

import { navigation, renderApp } from './support/render-app'

test.each([
    ['Route check', 'SavedRoutes'],
    ['Motorways', 'Motorways'],
    ['Services', 'Services'],
    ['More', 'More'],
])('the tab %s opens its screen', async (label, name) => {
    await renderApp()
    await userEvent.press(screen.getByLabelText(label))
    expect(navigation.getCurrentRoute()?.name).toBe(name)
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen()
})
