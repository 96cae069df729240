import { screen } from '@testing-library/react-native'

import licences from '../assets/licences.json'

import { press } from './support/actions'
import { renderApp } from './support/render-app'

beforeEach(() => renderApp('Tabs', { screen: 'More' }))

test('About credits the data and says that the app is not the operator’s', async () => {
    await press('About and data sources')
    expect(screen.getByText(/not the official app of Die Autobahn GmbH/)).toBeOnTheScreen()
    expect(screen.getByText(/OpenStreetMap contributors.*ODbL/)).toBeOnTheScreen()
})

test('a bundled package opens to its licence text', async () => {
    const { name, text } = licences.packages[0]!
    await press('Open-source licences')
    await press(new RegExp(`^${name}`))
    expect(screen.getByText(licences.paragraphs[text.at(-1)!]!, { exact: false })).toBeOnTheScreen()
})

test('every licence has its text, with nothing left to fill in', () => {
    expect(licences.packages.filter(({ text }) => text.length === 0)).toEqual([])
    expect(licences.paragraphs.join()).not.toContain('<copyright holders>')
})
