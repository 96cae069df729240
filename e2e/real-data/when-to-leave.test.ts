import { expect, test } from 'vitest'

import { onRecording } from '../../packages/backend/tests/support/recordings.ts'
import { accessibilityFaults } from '../support/audit.ts'
import { button, control, dialogButton, field } from '../support/controls.ts'
import { appForFile } from '../support/index.ts'
import { checkRoute, leaveOn, verdict } from '../support/route-result.ts'

const { openApp } = await appForFile(onRecording('recorded'))

const wordsOf = (locator) => expect.poll(async () => (await locator.innerText()).replace(/\s+/g, ' '))

test('one tap shows the weekend shut, and a time that works is picked offline', async () => {
    const page = await checkRoute(await openApp(), 'Hamburg', 'Köln')
    await verdict(page).waitFor()
    await page.context().setOffline(true)

    await button(page, /^Change departure/).tap()
    const day = (name: string) => page.getByRole('img', { name: new RegExp(`${name}:`) })
    expect(await day('19 Jun').getAttribute('aria-label')).toMatch(/Closed from 1[67]:\d\d to 24:00$/)
    expect(await day('20 Jun').getAttribute('aria-label')).toMatch(/Closed all day$/)
    expect(await day('22 Jun').getAttribute('aria-label')).toMatch(/Closed from 00:00 to 0[12]:\d\d/)
    expect(await accessibilityFaults(page)).toEqual([])
    await button(page, 'Done').tap()

    await leaveOn(page, '20 Jun', '9')
    await wordsOf(verdict(page, 'closed')).toMatch(/^A 1 closed at Kamen.* until Mon 05:00/)
    await button(page, /^Leave after Mon\s02:/).waitFor()
    await button(page, /^Leave before Fri\s1[45]:/).tap()
    await verdict(page, 'restricted').waitFor()

    await button(page, /^Change departure/).tap()
    await control(page, 'radio', 'Arrive by').tap()
    await field(page, 'Time in Germany').fill('12.00')
    await wordsOf(page.getByRole('dialog').getByRole('status')).toMatch(
        /19 Jun, 0[78]:\d\d · Arrive about (11:5\d|12:00)/
    )
})

test('Friday at 16:15 is a close call for a car and too late for a truck', async () => {
    const page = await checkRoute(await openApp(), 'Hamburg', 'Köln')
    await verdict(page).waitFor()
    await leaveOn(page, '19 Jun', '16:15')
    await wordsOf(verdict(page)).toMatch(/^A 1 at Kamen.* closes at 20:00 only \d\d min after you pass/)

    await button(page, /^My vehicle/).tap()
    await control(page, 'radio', 'Truck').tap()
    await field(page, 'Width in metres').fill('2,55')
    expect(await accessibilityFaults(page)).toEqual([])
    await dialogButton(page, 'Save').tap()
    await wordsOf(verdict(page, 'closed')).toMatch(/^A 1 closed at Kamen/)

    await button(page, 'About this check').tap()
    await wordsOf(page.getByRole('dialog')).toMatch(/Break by 20:45.*truck spaces.*Bridges/i)
})
