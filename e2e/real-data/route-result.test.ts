import { expect, test } from 'vitest'

import { button } from '../support/controls.ts'
import { appForFile, realData } from '../support/index.ts'
import { checkRoute, leaveOn, verdict } from '../support/route-result.ts'

const { openApp } = await appForFile({
    map: realData('map/germany.osm.pbf'),
    feed: realData('operator/recorded'),
    now: '2026-06-13T19:46:00+02:00',
})

test('Hamburg to Köln is closed at Kamen on Saturday, with a way round, and open on Wednesday', async () => {
    const page = await checkRoute(await openApp(), 'Hamburg', 'Köln')
    await leaveOn(page, '20 Jun', '09:00')
    expect(await verdict(page, 'closed').innerText()).toMatch(/A 1 closed at Kamen/)
    await button(page, /^Way round/).tap()
    await verdict(page, 'restricted').waitFor()

    await leaveOn(page, '17 Jun', '10:00')
    await verdict(page, 'restricted').waitFor()
    expect(await button(page, /^Way round|^Usual route/).count()).toBe(0)
})
