import { bilingual } from '../lib/strings'

export const navigationStrings = bilingual(
    {
        routeCheck: 'Route check',
        routeCheckTab: 'Route check',
        motorways: 'Motorways',
        services: 'Services',
        more: 'More',
        crashTitle: 'Something went wrong',
        crashText: 'This screen could not be shown. Your saved routes are not affected.',
    },
    {
        routeCheck: 'Routencheck',
        routeCheckTab: 'Routen',
        motorways: 'Autobahnen',
        services: 'Rasten',
        more: 'Mehr',
        crashTitle: 'Etwas ist schiefgegangen',
        crashText: 'Diese Ansicht konnte nicht angezeigt werden. Gespeicherte Routen sind nicht betroffen.',
    }
)
