import { screen, userEvent } from '@testing-library/react-native'

import licences from '../assets/licences.json'

import { renderApp } from './support/render-app'

const open = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }))

beforeEach(() => renderApp('Tabs', { screen: 'More' }))

test('About credits the data and says that the app is not the operator’s', async () => {
    await open('About and data sources')
    expect(screen.getByText(/not the official app of Die Autobahn GmbH/)).toBeOnTheScreen()
    expect(screen.getByText(/OpenStreetMap contributors.*ODbL/)).toBeOnTheScreen()
})

test('a bundled package opens to its licence text', async () => {
    const { name, text } = licences.packages[0]!
    await open('Open-source licences')
    await open(new RegExp(`^${name}`))
    expect(screen.getByText(licences.paragraphs[text.at(-1)!]!, { exact: false })).toBeOnTheScreen()
})
