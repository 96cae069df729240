import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const APP_DIR = join(__dirname, '../..')
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'))

const expo = (args: string[], keys: Record<string, string>) =>
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: copy,
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...keys },
    })

const read = (path: string) => readFileSync(join(copy, path), 'utf8')
const manifest = () => read('android/app/src/main/AndroidManifest.xml')
const plist = () => read('ios/MotorwayTraffic/Info.plist').replace(/>\s+</g, '><')
const allOf = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, found]) => found)

beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
        cpSync(join(APP_DIR, name), join(copy, name), { recursive: true })
    }
    symlinkSync(join(APP_DIR, '../../node_modules'), join(copy, 'node_modules'), 'junction')
    expo(['prebuild', '--no-install'], { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' })
})

afterAll(() => rmSync(copy, { recursive: true }))

test('the only permission that a user is asked for is location while the app is in use', () => {
    expect(allOf(manifest(), /<uses-permission android:name="android\.permission\.(\w+)"\/>/g)).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
    ])
    expect(allOf(plist(), /<key>(\w+UsageDescription)</g)).toEqual(['NSLocationWhenInUseUsageDescription'])
    expect(plist()).not.toContain('UIBackgroundModes')
    expect(read('ios/MotorwayTraffic/Supporting/de.lproj/InfoPlist.strings')).toContain('Standort')
})

test('stored data stays out of backups and of the transfer to a new phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"')
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"')
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml')
    for (const way of ['cloud-backup', 'device-transfer']) {
        const [section = ''] = allOf(rules, new RegExp(`<${way}>(.*)</${way}>`, 'gs'))
        expect(allOf(section, /<exclude domain="(\w+)"/g)).toEqual(expect.arrayContaining(['database', 'file']))
    }
    expect(plist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>')
})

test('the system refuses unencrypted traffic', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"')
    expect(plist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>')
})

test('navigation apps can be detected', () => {
    const [queries = ''] = allOf(manifest(), /<queries>(.*)<\/queries>/gs)
    expect(allOf(queries, /android:scheme="(.+?)"/g)).toEqual(['https', 'geo', 'google.navigation', 'waze'])
    expect(plist()).toContain('QueriesSchemes</key><array><string>comgooglemaps</string><string>waze</string></array>')
})

test('each platform gets its own Maps key', () => {
    expect(manifest()).toContain('"com.google.android.geo.API_KEY" android:value="android-key"')
    expect(plist()).toContain('<key>GMSApiKey</key><string>ios-key</string>')
})

test('the app is told which platform has a key, and a blank one is none', () => {
    const { extra } = JSON.parse(expo(['config', '--json'], { GOOGLE_MAPS_ANDROID_KEY: ' ', GOOGLE_MAPS_IOS_KEY: 'k' }))
    expect(extra.platformsWithMapsKey).toEqual(['ios'])
})

test('the iOS app adopts the scene life cycle', () => {
    expect(plist()).toMatch(
        /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key><string>[\w.$()]*SceneDelegate</s
    )
})
