import { use as withPlugin } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { departureStrings } from './components/departure/departure.i18n'
import { feedbackStrings } from './components/feedback/feedback.i18n'
import { handOffStrings } from './components/hand-off/hand-off.i18n'
import { mapStrings } from './components/map/map.i18n'
import { moreStrings } from './components/more/more.i18n'
import { motorwaysStrings } from './components/motorways/motorways.i18n'
import { reportStrings } from './components/reports/reports.i18n'
import { routeEditorStrings } from './components/route-editor/route-editor.i18n'
import { routeListStrings } from './components/route-list/route-list.i18n'
import { routeResultStrings } from './components/route-result/route-result.i18n'
import { savedRoutesStrings } from './components/saved-routes/saved-routes.i18n'
import { servicesStrings } from './components/services/services.i18n'
import { shareStrings } from './components/share/share.i18n'
import { statusStrings } from './components/status/status.i18n'
import { vehicleStrings } from './components/vehicle/vehicle.i18n'
import { verdictStrings } from './components/verdict/verdict.i18n'
import { waysStrings } from './components/ways/ways.i18n'
import { commonStrings } from './lib/common.i18n'
import { language } from './lib/language'
import { navigationStrings } from './navigation/navigation.i18n'

const features = {
    common: commonStrings,
    feedback: feedbackStrings,
    more: moreStrings,
    navigation: navigationStrings,
    routeResult: routeResultStrings,
    routeList: routeListStrings,
    routeEditor: routeEditorStrings,
    status: statusStrings,
    savedRoutes: savedRoutesStrings,
    handOff: handOffStrings,
    motorways: motorwaysStrings,
    services: servicesStrings,
    map: mapStrings,
    reports: reportStrings,
    departure: departureStrings,
    vehicle: vehicleStrings,
    ways: waysStrings,
    share: shareStrings,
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
