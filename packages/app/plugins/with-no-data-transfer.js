/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads a plugin as CommonJS */
const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
const exclusions = DOMAINS.map((domain) => `        <exclude domain="${domain}" path="." />`).join('\n')

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${exclusions}
    </cloud-backup>
    <device-transfer>
${exclusions}
    </device-transfer>
</data-extraction-rules>
`

const writeRules = async (config) => {
    const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
    await mkdir(folder, { recursive: true })
    await writeFile(join(folder, 'data_extraction_rules.xml'), RULES)
    return config
}

const pointToRules = (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return config
}

/** From Android 12 on, `allowBackup: false` no longer stops the copy to a new phone. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules)
