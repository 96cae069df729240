import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
    name: 'Motorway Traffic',
    slug: 'motorway-traffic',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    web: { output: 'single' },
    experiments: { reactCompiler: true },
}

export default config
