import { bilingual } from '../../lib/strings'

export const motorwaysStrings = bilingual(
    {
        search: 'Search motorway number',
        searchExample: 'Number, e.g. A 7',
        clear: 'Clear search',
        road: 'Motorway {{number}}',
        lastViewed: 'Last viewed',
        noMatch: 'No such motorway',
        noMatchHint: 'Type its number, such as A 7 or 7.',
        noRoads: 'No motorways are listed',
        tabs: 'Kind of report',
        tab: { warnings: 'Traffic reports', closures: 'Closures', roadworks: 'Roadworks' },
        period: 'Period',
        current: 'Current',
        planned: 'Planned',
        group: { full: 'Full closures', ramp: 'Closed slip roads', other: 'Limits for heavy vehicles' },
        empty: {
            warnings: 'No traffic reports',
            closures: 'No closures reported',
            current: 'No current roadworks',
            planned: 'No planned roadworks',
        },
        emptyHint: 'The operator lists none for the {{road}} as of {{time}}.',
    },
    {
        search: 'Autobahnnummer suchen',
        searchExample: 'Nummer, z. B. A 7',
        clear: 'Suche leeren',
        road: 'Autobahn {{number}}',
        lastViewed: 'Zuletzt angesehen',
        noMatch: 'Keine solche Autobahn',
        noMatchHint: 'Die Nummer eingeben, etwa A 7 oder 7.',
        noRoads: 'Keine Autobahnen gelistet',
        tabs: 'Art der Meldung',
        tab: { warnings: 'Meldungen', closures: 'Sperrungen', roadworks: 'Baustellen' },
        period: 'Zeitraum',
        current: 'Aktuell',
        planned: 'Geplant',
        group: {
            full: 'Vollsperrungen',
            ramp: 'Gesperrte Auf- und Abfahrten',
            other: 'Sperrungen für schwere Fahrzeuge',
        },
        empty: {
            warnings: 'Keine Verkehrsmeldungen',
            closures: 'Keine Sperrungen gemeldet',
            current: 'Keine aktuellen Baustellen',
            planned: 'Keine geplanten Baustellen',
        },
        emptyHint: 'Für die {{road}} liegt nichts vor, Stand\u00A0{{time}}.',
    }
)
