import type { Locator, Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { accessibilityFaults } from './support/audit.ts'
import { button, control, dialogButton, field } from './support/controls.ts'
import { appForFile } from './support/index.ts'
import { checkRoute, verdict } from './support/route-result.ts'
import { storeRoutes } from './support/saved-routes.ts'

const { backend, openApp } = await appForFile()

const openSmallPhone = () => openApp({ viewport: { width: 360, height: 740 } })

/** Waits for what shows that the screen is there, and goes on after a fault so that one run lists them all. */
const audit = async (screen: string, landmark: Locator) => {
    await landmark.filter({ visible: true }).first().waitFor()
    expect.soft(await accessibilityFaults(landmark.page()), screen).toEqual([])
}
const tap = (page: Page, name: string | RegExp) => button(page, name).first().tap()

test('the editor', async () => {
    const page = await openSmallPhone()
    await audit('no saved routes', page.getByText('No saved routes yet'))
    await tap(page, 'New route')
    await tap(page, 'Check route')
    await tap(page, 'Add stop')
    await field(page, 'Stop 1').fill('Ha')
    await audit('errors and suggestions', button(page, /^Hamburg,/))
    await tap(page, 'Back')
    await audit('the question on leaving', dialogButton(page, 'Discard'))
})

test('the route result and a report', async () => {
    const page = await checkRoute(await openSmallPhone(), 'Frankfurt am Main', 'Karlsruhe')
    await audit('the result', verdict(page))
    await tap(page, /^Change departure/)
    await audit('the departure', field(page, 'Time in Germany'))
    await page.keyboard.press('Escape')
    for (const opener of [/^Compare ways/, /^My vehicle/, /^About this check/, /^Check from here/]) {
        await tap(page, opener)
        await audit(opener.source, page.getByRole('dialog'))
        await page.keyboard.press('Escape')
    }
    await tap(page, 'Use another app')
    await audit('the question on a closed route', dialogButton(page, 'Open it anyway'))
    await dialogButton(page, 'Open it anyway').tap()
    await audit('the hand-off', dialogButton(page, 'Close'))
    await dialogButton(page, 'Close').tap()
    await tap(page, 'Expand the list')
    await page
        .getByTestId('result-row')
        .getByRole('button', { name: /Full closure/ })
        .tap()
    await audit('the report', page.getByText(/^In force when you pass/))
})

test('saved routes', async () => {
    const page = await openSmallPhone()
    await storeRoutes(page, { Work: ['Köln', 'Dortmund', 'Berlin'] })
    await tap(page, 'Check the routes in view')
    await audit('the list', page.getByText(/checked just now/))
    await tap(page, 'Options for Work')
    await audit('the options', dialogButton(page, 'Rename'))
    await dialogButton(page, 'Rename').tap()
    await audit('renaming', field(page, 'Name'))
    await dialogButton(page, 'Cancel').tap()
    await tap(page, 'Options for Work')
    await dialogButton(page, 'Edit').tap()
    await audit('editing', field(page, 'Stop 1'))
})

test('motorways, also failed and offline', async () => {
    await backend.setSwitches({ errors: ['warnings'] })
    const page = await openSmallPhone()
    await control(page, 'tab', 'Motorways').tap()
    await audit('the list', button(page, 'A 1'))
    await tap(page, 'A 1')
    await audit('a failed section', button(page, 'Retry'))
    await control(page, 'tab', /^Roadworks/).tap()
    await page.context().setOffline(true)
    await audit('cached roadworks', page.getByText(/^Data from/))
})

test('services', async () => {
    const page = await openSmallPhone()
    await control(page, 'tab', 'Services').tap()
    await audit('nothing chosen', button(page, 'Choose a motorway or route'))
    await tap(page, 'Choose a motorway or route')
    await audit('the choice', button(page, 'A 2'))
    await tap(page, 'A 2')
    await audit('rest areas', button(page, /^Lipperland Ost/))
    await tap(page, /^Lipperland Ost/)
    await audit('a rest area', page.getByText('Free truck spaces'))
    await tap(page, 'Back')
    await control(page, 'radio', 'Charging').tap()
    await tap(page, /^Raststätte Lipperland Ost/)
    await audit('a charger', page.getByText('Charge points'))
})

test('More', async () => {
    const page = await openSmallPhone()
    await control(page, 'tab', 'More').tap()
    await audit('More', control(page, 'radio', 'Waze'))
    for (const name of ['About and data sources', 'Open-source licences', 'Feedback']) {
        await tap(page, name)
        await audit(name, control(page, 'heading', name))
        if (name !== 'Feedback') await tap(page, 'Back')
    }
    await field(page, 'Message').fill('The roadworks at Kamen have ended.')
    await tap(page, 'Send')
    await audit('thanks', page.getByText('Thank you'))
})
