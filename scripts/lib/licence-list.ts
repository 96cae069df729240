import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { format, resolveConfig } from 'prettier'

import { bundledPackages } from './bundled-packages.ts'
import { APP_DIR } from './paths.ts'

export const LICENCES_FILE = join(APP_DIR, 'assets/licences.json')

const LICENCE_NAME = /^(licen[cs]e|copying|notice)/i

interface Manifest {
    name: string
    license?: string
    licenses?: { type: string }[]
}

const paragraphsIn = (folder: string): string[] =>
    readdirSync(folder, { withFileTypes: true })
        .filter((entry) => entry.isFile() && LICENCE_NAME.test(entry.name))
        .map(({ name }) => name)
        .sort()
        .flatMap((name) => readFileSync(join(folder, name), 'utf8').split(/\n\s*\n/))
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .filter((paragraph) => paragraph !== '')

const describe = (folder: string): { name: string; licence: string; text: string[] } => {
    const { name, license, licenses } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest
    const licence = license ?? licenses?.map(({ type }) => type).join(', ')
    if (licence === undefined) throw new Error(`${name} names no licence.`)
    return { name, licence, text: paragraphsIn(folder) }
}

/** What the licences screen shows. Each paragraph is stored once, since most licences share theirs. */
export const licenceList = async (): Promise<string> => {
    const described = (await bundledPackages()).sort().map(describe)
    const unique = [...new Map(described.map((entry) => [entry.name, entry])).values()]
    unique.sort((first, second) => first.name.localeCompare(second.name, 'en'))
    const paragraphs = [...new Set(unique.flatMap(({ text }) => text))]
    const packages = unique.map((entry) => ({ ...entry, text: entry.text.map((part) => paragraphs.indexOf(part)) }))
    return format(JSON.stringify({ packages, paragraphs }), { ...(await resolveConfig(LICENCES_FILE)), parser: 'json' })
}

export const checkLicenceList = async (): Promise<boolean> => {
    const isCurrent = (await licenceList()) === readFileSync(LICENCES_FILE, 'utf8')
    if (!isCurrent) console.error('The app’s list of licences is out of date. Run "npm run licences".')
    return isCurrent
}
