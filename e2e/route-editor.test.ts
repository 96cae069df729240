import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { button, dialogButton, field } from './support/controls.ts'
import { appForFile, drag } from './support/index.ts'
import { verdict } from './support/route-result.ts'
import { positionOf, storeRoutes } from './support/saved-routes.ts'

const { openApp } = await appForFile()

const openEditor = async (phone?: Parameters<typeof openApp>[0]) => {
    const page = await openApp(phone)
    await button(page, 'New route').tap()
    return page
}

const pick = async (page: Page, name: string, town: string) => {
    await field(page, name).fill(town.slice(0, 4))
    await button(page, new RegExp(`^${town},`))
        .first()
        .tap()
}

const checkedPoints = async (page: Page): Promise<{ lat: number; lon: number }[]> => {
    const [request] = await Promise.all([page.waitForRequest('**/route-check'), button(page, 'Check route').tap()])
    return request.postDataJSON().points
}

const near = (town: Parameters<typeof positionOf>[0]) => {
    const { lat, lon } = positionOf(town)
    return { lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) }
}

test('acceptance 2: start, one stop and destination give the route and its items in order', async () => {
    const page = await openEditor()
    await pick(page, 'Start', 'Köln')
    await button(page, 'Add stop').tap()
    await pick(page, 'Stop 1', 'Hannover')
    await pick(page, 'Destination', 'Berlin')
    expect(await checkedPoints(page)).toMatchObject([near('Köln'), near('Hannover'), near('Berlin')])

    await page.getByTestId('line-route').first().waitFor({ state: 'attached' })
    await page
        .getByText(/\b5\d\d\skm/)
        .first()
        .waitFor()
    await page
        .getByText(/\d\sh\s\d+\smin/)
        .first()
        .waitFor()
    const rows = page.getByTestId('result-row')
    await rows.nth(2).waitFor({ state: 'attached' })
    const kilometres = (await rows.allInnerTexts()).map((text) => Number(/km\s([\d.]+)/.exec(text)?.[1]))
    expect(kilometres.every(Number.isFinite)).toBe(true)
    expect(kilometres).toEqual(kilometres.toSorted((first, second) => first - second))
})

test('acceptance 3: an empty destination is named, and no request is sent', async () => {
    const page = await openEditor()
    await pick(page, 'Start', 'Köln')
    const requests: string[] = []
    page.on('request', (request) => requests.push(request.url()))
    await button(page, 'Check route').tap()
    expect(await page.getByRole('alert').innerText()).toBe('Destination required')
    expect(requests).toEqual([])
})

test('a route can be typed with the keyboard alone, and is still there after its result', async () => {
    const page = await openEditor()
    await field(page, 'Start').pressSequentially('koeln\n')
    await page.getByRole('group', { name: 'Suggestions for Destination' }).waitFor()
    await page.keyboard.type('berl\n')
    await button(page, 'Save route').waitFor()
    await button(page, 'Back').tap()
    expect([await field(page, 'Start').inputValue(), await field(page, 'Destination').inputValue()]).toEqual([
        'Köln',
        'Berlin',
    ])
})

test('typing in the middle of a stop keeps the caret', async () => {
    const page = await openEditor()
    await button(page, 'Add stop').tap()
    await field(page, 'Stop 1').fill('Hver')
    for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowLeft')
    await page.keyboard.type('anno')
    expect(await field(page, 'Stop 1').inputValue()).toBe('Hannover')
})

test('a dragged stop changes the route, and the saved route when asked', async () => {
    const page = await openApp()
    await storeRoutes(page, { Tour: ['Köln', 'Hannover', 'Dortmund', 'Berlin'] })
    await button(page, /^Tour /).tap()
    await button(page, /^Edit route/).tap()
    await drag(page.getByRole('img', { name: 'Drag to move Stop 2' }), { dy: -100 })
    await expect.poll(() => field(page, 'Stop 1').inputValue()).toBe('Dortmund')
    const inOrder = [near('Köln'), near('Dortmund'), near('Hannover'), near('Berlin')]
    expect(await checkedPoints(page)).toMatchObject(inOrder)
    await verdict(page).waitFor()
    await button(page, 'Save route').tap()
    await button(page, 'Update saved route').tap()
    await page.getByText('Saved', { exact: true }).waitFor()

    await page.reload()
    await button(page, /^Tour /).tap()
    await button(page, /^Edit route.*Köln, Dortmund, Hannover, Berlin/).waitFor()
})

test('on a small phone, the form scrolls while the fifth stop is dragged to the top', async () => {
    const page = await openApp({ viewport: { width: 360, height: 640 } })
    await storeRoutes(page, { Tour: ['Aachen', 'Köln', 'Dortmund', 'Hannover', 'Braunschweig', 'Magdeburg', 'Berlin'] })
    await button(page, 'Options for Tour').tap()
    await dialogButton(page, 'Edit').tap()
    // While the new screen ignores taps, Playwright scrolls about in search of a free view.
    await field(page, 'Start').tap({ trial: true })
    await field(page, 'Destination').scrollIntoViewIfNeeded()
    const handle = page.getByRole('img', { name: 'Drag to move Stop 5' })
    const { y } = (await handle.boundingBox())!
    const isAtTop = async () => (await field(page, 'Start').boundingBox())!.y > 0
    await drag(handle, { dy: 50 - y }, () => expect.poll(isAtTop).toBe(true))
    await expect.poll(() => field(page, 'Stop 1').inputValue()).toBe('Magdeburg')
})

test('My location is used when allowed', async () => {
    const { lat, lon } = positionOf('Aachen')
    const page = await openEditor({ geolocation: { latitude: lat, longitude: lon }, permissions: ['geolocation'] })
    await button(page, 'My location').tap()
    await expect.poll(() => field(page, 'Start').inputValue()).toBe('My location')
    await pick(page, 'Destination', 'Köln')
    expect(await checkedPoints(page)).toMatchObject([near('Aachen'), near('Köln')])
})

test('refused location leaves a hint and a field to type in', async () => {
    const page = await openEditor({ permissions: [] })
    await button(page, 'My location').tap()
    await page.getByText(/Location access is off/).waitFor()
    await pick(page, 'Start', 'Köln')
    expect(await field(page, 'Start').inputValue()).toBe('Köln')
})

test('above a small phone’s keyboard, the last field and its best match are in view', async () => {
    const height = 330
    const page = await openEditor({ viewport: { width: 320, height } })
    for (let stop = 0; stop < 3; stop++) await button(page, 'Add stop').tap()
    await field(page, 'Destination').fill('Berl')
    for (const part of [field(page, 'Destination'), button(page, /^Berlin,/).first()]) {
        await expect
            .poll(async () =>
                ((box) => box !== null && box.y > 0 && box.y + box.height <= height)(await part.boundingBox())
            )
            .toBe(true)
    }
})
