// Draws the PNGs in assets/ from mark.svg: npx tsx packages/app/scripts/draw-icons.mjs
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { launchChromium } from '../../../e2e/support/chromium.ts'

const ASSETS = join(import.meta.dirname, '../assets')
const GROUND = '#1A1B1E'

// Android crops the adaptive icon and the splash to a circle, so the mark is smaller there.
const PICTURES = [
    { name: 'icon', size: 1024, markShare: 0.76, ground: GROUND },
    { name: 'adaptive-icon', size: 512, markShare: 0.5 },
    { name: 'splash', size: 512, markShare: 0.8 },
    { name: 'favicon', size: 48, markShare: 0.95, ground: GROUND },
]

const mark = await readFile(join(ASSETS, 'mark.svg'), 'utf8')
const browser = await launchChromium()
for (const { name, size, markShare, ground = 'none' } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(`<body style="margin: ${(size * (1 - markShare)) / 2}px; background: ${ground}">${mark}`)
    await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true })
}
await browser.close()
