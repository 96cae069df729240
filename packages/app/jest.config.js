// Neither UTC nor Berlin, so that code that leans on the phone's zone fails.
process.env.TZ = 'Europe/London'
process.env.EXPO_PUBLIC_API_URL = 'https://backend.test'

const icons = require.resolve('lucide-react-native').replace(/[\w.-]+$/, 'icons')

const project = (os) => ({
    displayName: os,
    preset: `jest-expo/${os}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up.ts'],
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${icons}/$1.js` },
})

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 }
