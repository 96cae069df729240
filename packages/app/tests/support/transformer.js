/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads this as CommonJS */
const { createTransformer } = require('babel-jest')
const { transformSync } = require('esbuild')

// These come compiled but for their imports and JSX, and would take a third of Babel's time.
const COMPILED = /node_modules\/(@react-navigation\/[\w-]+|react-native-(reanimated|screens|svg))\/lib\/.*\.js$/

const babelFor = (platform) => createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } })

/** Expo's Babel. Outside a release it writes the platform only in place of EXPO_OS, so other files are compiled once. */
exports.createTransformer = ({ platform }) => {
    const [own, common] = [babelFor(platform), babelFor('ios')]
    const choose = (source) => (source.includes('EXPO_OS') ? own : common)
    return {
        canInstrument: true,
        getCacheKey: (source, path, options) =>
            choose(source).getCacheKey(source, path, { ...options, configString: '' }),
        process: (source, path, options) =>
            COMPILED.test(path)
                ? transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' })
                : choose(source).process(source, path, options),
    }
}
