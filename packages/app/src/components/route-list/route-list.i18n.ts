import { bilingual } from '../../lib/strings'

export const routeListStrings = bilingual(
    {
        strip: 'The route at a glance',
        filters: 'Filters',
        notChecked: 'not checked',
        filteredOut_one: '1 more is hidden by the filters.',
        filteredOut_other: '{{count}} more are hidden by the filters.',
        fold: {
            coming: 'Coming up on this route',
            quiet: '{{count}} minor roadworks',
            nearby: '{{count}} more nearby',
        },
        hint: {
            coming: 'Not on this trip, but within 14 days',
            quiet: 'All lanes open, no low speed limit',
            nearby: 'Other direction, other time or not on your way',
        },
        closedOn: '{{day}}: closed near {{place}}',
        andMore_one: '1 more',
        andMore_other: '{{count}} more',
        new: 'New',
        showOnMap: 'Show on the map: {{where}}',
        kilometre: 'km {{km}}',
        closeCall: 'Close call',
        mayBeGone: 'May be gone by then',
        directionUnknown: 'Direction not reported',
        setAside: {
            'other-time': 'Not when you pass',
            'other-direction': 'Other direction',
            'not-passed': 'Not on your way',
        },
    },
    {
        strip: 'Die Strecke im Überblick',
        filters: 'Filter',
        notChecked: 'nicht geprüft',
        filteredOut_one: '1 weitere Meldung ist ausgeblendet.',
        filteredOut_other: '{{count}} weitere Meldungen sind ausgeblendet.',
        fold: {
            coming: 'Demnächst gesperrt',
            quiet: '{{count}} kleinere Baustellen',
            nearby: '{{count}} weitere in der Nähe',
        },
        hint: {
            coming: 'Auf dieser Strecke, in den nächsten 14 Tagen',
            quiet: 'Alle Spuren frei, kaum Einschränkungen',
            nearby: 'Gegenrichtung, andere Zeit oder abseits',
        },
        closedOn: '{{day}} bei {{place}}',
        andMore_one: '1 weitere',
        andMore_other: '{{count}} weitere',
        new: 'Neu',
        showOnMap: 'Auf der Karte zeigen: {{where}}',
        kilometre: 'km {{km}}',
        closeCall: 'Wird knapp',
        mayBeGone: 'Bis dahin vielleicht vorbei',
        directionUnknown: 'Richtung nicht gemeldet',
        setAside: {
            'other-time': 'Nicht während der Fahrt',
            'other-direction': 'Gegenrichtung',
            'not-passed': 'Abseits der Strecke',
        },
    }
)
