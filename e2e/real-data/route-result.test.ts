import { expect, test } from 'vitest'

import { button, control } from '../support/controls.ts'
import { appForFile, realData } from '../support/index.ts'
import { checkRoute, leaveOn, verdict } from '../support/route-result.ts'

const { openApp } = await appForFile({
    map: realData('map/germany.osm.pbf'),
    feed: realData('operator/recorded'),
    now: '2026-06-13T19:46:00+02:00',
})

test('Hamburg to Köln is closed at Kamen on Saturday, with a way round in words and another motorway route', async () => {
    const page = await checkRoute(await openApp(), 'Hamburg', 'Köln')
    await leaveOn(page, '20 Jun', '09:00')
    expect(await verdict(page, 'closed').innerText()).toMatch(/A\s1 closed at Kamen/)
    await button(page, /^Way round/).waitFor()

    await button(page, /^Compare ways/).tap()
    await control(page, 'radio', /^Other way via .* km .*Leave the A\s1/).waitFor()
    await control(page, 'radio', /^Way round via .* km .*Leave the A\s1 .* join the A\s1/).tap()
    expect(await verdict(page, 'restricted').innerText()).toMatch(/Avoiding: A\s1 closed at Kamen/)
})
