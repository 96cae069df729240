// Neither UTC nor Berlin, so that code that leans on the phone's zone fails.
process.env.TZ = 'Europe/London'
process.env.EXPO_PUBLIC_API_URL = 'https://backend.test'

const icons = require.resolve('lucide-react-native').replace(/[\w.-]+$/, 'icons')

// These reach the code that reads the platform, or render every screen. The rest would only run twice.
const BY_PLATFORM = '{every-screen,feedback,google-map,hand-off,location,share,transport}'

const project = (os, names) => ({
    displayName: os,
    preset: `jest-expo/${os}`,
    // It names the folder of compiled files, which the two share.
    id: 'phone',
    transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/transformer.js', { platform: os }] },
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: [`<rootDir>/tests/**/${names}.test.ts?(x)`],
    testPathIgnorePatterns: ['<rootDir>/tests/prebuild/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up.ts'],
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${icons}/$1.js` },
})

const prebuild = { displayName: 'prebuild', roots: ['<rootDir>/tests/prebuild'] }

module.exports = {
    projects: [project('ios', '*'), project('android', BY_PLATFORM), prebuild],
    // Workers would each compile the same libraries, and a busy one exits later than Jest waits for.
    maxWorkers: 1,
    testTimeout: 60_000,
}
