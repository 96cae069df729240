import { BERLIN_ZONE, DAY_MS, fromBerlinTime, toBerlinTime } from '@motorway-traffic/shared'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, control } from './support/controls.ts'
import { appForFile, catchHandOffs } from './support/index.ts'
import { storeRoutes } from './support/saved-routes.ts'

const { backend, openApp } = await appForFile()

const GREY = 'rgb(150, 152, 155)'

const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true })

const chooseServices = async (page: Page) => {
    await control(page, 'tab', 'Services').tap()
    await button(page, 'Choose a motorway or route').tap()
}

const openServicesOnA2 = async () => {
    const page = await openApp()
    await chooseServices(page)
    await button(page, 'A 2').tap()
    return page
}

test('acceptance 7: roadworks that start tomorrow are planned, with their date, and not current', async () => {
    const page = await openApp()
    await control(page, 'tab', 'Motorways').tap()
    await page.getByRole('textbox').fill('a 7')
    await button(page, 'A 7').tap()
    await control(page, 'tab', 'Roadworks 2').tap()
    await button(page, /Northeim/).waitFor()
    expect(await button(page, /Egestorf/).count()).toBe(0)

    await control(page, 'radio', /^Planned/).tap()
    const tomorrow = fromBerlinTime({ ...toBerlinTime(Date.now()), hour: 12 }) + DAY_MS
    const date = new Date(tomorrow).toLocaleDateString('en-GB', {
        timeZone: BERLIN_ZONE,
        day: 'numeric',
        month: 'short',
    })
    expect(await button(page, /Egestorf/).innerText()).toContain(date)

    await page.reload()
    await control(page, 'tab', 'Motorways').tap()
    await button(page, /^A 7\s*Last viewed$/).waitFor()
    await control(page, 'tab', 'Services').tap()
    await shown(page, 'Where do you want to stop?').waitFor()
})

test('acceptance 8: an old count is grey with its time, and none is "no live data"', async () => {
    await backend.setSwitches({ countAgeMinutes: 20 })
    const page = await openServicesOnA2()
    await button(page, /^Lipperland Ost.*12 free · .*\d\d:\d\d/).tap()
    expect(await shown(page, '12').evaluate((figure) => getComputedStyle(figure).color)).toBe(GREY)
    await shown(page, /^As of .*\d\d:\d\d/).waitFor()

    await backend.setSwitches({ nullCounts: true })
    await button(page, 'Back').tap()
    await button(page, 'Refresh').tap()
    await expect.poll(() => button(page, /\d free/).count()).toBe(0)
    await button(page, /^Lipperland Ost/).tap()
    await shown(page, 'Free truck spaces').waitFor()
    expect(await shown(page, 'Free truck spaces').locator('..').innerText()).toBe('Free truck spaces\nno live data')
})

test('acceptance 9: a charger shows its provider, plugs and points, and hands off', async () => {
    const page = await openServicesOnA2()
    const opened = await catchHandOffs(page)
    await control(page, 'radio', 'Charging').tap()
    await button(page, /^Raststätte Lipperland Ost.*up to 300 kW/).tap()
    const facts = { Provider: 'Beispiel-Ladenetz', 'CCS Combo': '300 kW', 'Typ 2': '22 kW', 'Charge points': '4' }
    for (const [label, value] of Object.entries(facts)) {
        expect(await shown(page, label).locator('..').innerText()).toBe(`${label}\n${value}`)
    }

    await button(page, 'Open in navigation app').tap()
    const { items } = (await backend.get('/charging?roadId=A2')).body
    const { lat, lon } = items.find(({ name }: { name: string }) => name === 'Raststätte Lipperland Ost')
    await expect.poll(() => opened[0]).toContain(`destination=${lat.toFixed(6)}%2C${lon.toFixed(6)}`)
})

test('along a saved route, services are on our side and in driving order, and fail one by one', async () => {
    await backend.setSwitches({ errors: ['charging'] })
    const page = await openApp()
    await storeRoutes(page, { Work: ['Köln', 'Berlin'] })
    await chooseServices(page)
    await control(page, 'radio', 'Along saved route').tap()
    await button(page, /^Work/).last().tap()
    await button(page, /^Lipperland Ost/).waitFor()
    expect(await button(page, /^Lipperland West/).count()).toBe(0)
    const kilometres = (await shown(page, /^km \d/).allInnerTexts()).map((text) => parseFloat(text.slice(3)))
    expect(kilometres.length).toBeGreaterThan(1)
    expect(kilometres).toEqual(kilometres.toSorted((first, second) => first - second))

    await control(page, 'radio', 'Charging').tap()
    await shown(page, 'Charging could not be loaded.').waitFor()
    expect(await shown(page, 'No charging stations reported').count()).toBe(0)
})
