/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads this as CommonJS */
const expo = require(require('@expo/metro-config').unstable_transformerPath)

const READS_PLATFORM = /Platform|EXPO_OS/
const compiled = new Map()

/** Expo's, for one export of both phones in one process. A file that never names the platform compiles alike for both. */
module.exports = {
    ...expo,
    transform: (config, projectRoot, file, source, options) => {
        const compile = () => expo.transform(config, projectRoot, file, source, options)
        if (options.platform === 'web' || options.type === 'asset' || READS_PLATFORM.test(source)) return compile()
        const key = JSON.stringify([file, { ...options, platform: null }])
        if (!compiled.has(key)) compiled.set(key, compile())
        return compiled.get(key)
    },
}
