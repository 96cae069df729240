import { use as withPlugin } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { mapStrings } from './components/map/map.i18n'
import { reportStrings } from './components/reports/reports.i18n'
import { verdictStrings } from './components/verdict/verdict.i18n'
import { commonStrings } from './lib/common.i18n'
import { language } from './lib/language'
import { navigationStrings } from './navigation/navigation.i18n'

const features = {
    common: commonStrings,
    navigation: navigationStrings,
    map: mapStrings,
    reports: reportStrings,
    verdict: verdictStrings,
}

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common'
        resources: { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] }
    }
}

void withPlugin(initReactI18next).init({
    lng: language,
    ns: Object.keys(features),
    defaultNS: 'common',
    resources: {
        [language]: Object.fromEntries(Object.entries(features).map(([name, strings]) => [name, strings[language]])),
    },
    initAsync: false,
    // React escapes; names from the feed or the user must not be read as further placeholders.
    interpolation: { escapeValue: false, skipOnVariables: true },
})
