import { bilingual } from '../../lib/strings'

export const handOffStrings = bilingual(
    {
        open: 'Open in navigation app',
        another: 'Use another app',
        choice: 'Navigation app',
        app: { system: 'System default', google: 'Google Maps', apple: 'Apple Maps', waze: 'Waze', geo: 'Maps app' },
        openIn: 'Open in {{app}}',
        wholeRoute: 'Whole route in {{app}}',
        leg: 'Leg {{number}}: {{from}} → {{to}}',
        nextLeg: 'Next leg',
        missing: '{{app}} is not installed.',
        refused: '{{app}} could not be opened.',
        oneDestination: '{{app}} takes one destination at a time. Come back here for the next leg.',
        fewStops: '{{app}} takes at most {{stops}} stops at a time here. Come back for the next leg.',
        ignoresStart: '{{app}} starts from where you are, not from {{start}}.',
        losesDetour: '{{app}} picks its own roads and may lead back to the closure.',
        nothingOpens: 'No navigation app could be opened. These coordinates can be copied:',
        notStored: 'This choice could not be stored, and lasts only until the app is closed.',
    },
    {
        open: 'In Navi-App öffnen',
        another: 'Andere App verwenden',
        choice: 'Navi-App',
        app: {
            system: 'Systemstandard',
            google: 'Google Maps',
            apple: 'Apple Karten',
            waze: 'Waze',
            geo: 'Karten-App',
        },
        openIn: 'In {{app}} öffnen',
        wholeRoute: 'Ganze Route in {{app}}',
        leg: 'Etappe {{number}}: {{from}} → {{to}}',
        nextLeg: 'Nächste Etappe',
        missing: '{{app}} ist nicht installiert.',
        refused: '{{app}} ließ sich nicht öffnen.',
        oneDestination: '{{app}} übernimmt nur ein Ziel auf einmal. Die nächste Etappe lässt sich dann hier öffnen.',
        fewStops:
            '{{app}} übernimmt hier höchstens {{stops}} Zwischenstopps auf einmal. Die nächste Etappe lässt sich dann hier öffnen.',
        ignoresStart: '{{app}} startet am aktuellen Standort, nicht in {{start}}.',
        losesDetour: '{{app}} wählt die Strecke selbst und führt womöglich zurück zur Sperrung.',
        nothingOpens: 'Es ließ sich keine Navi-App öffnen. Diese Koordinaten lassen sich kopieren:',
        notStored: 'Die Auswahl ließ sich nicht speichern und gilt nur, bis die App beendet wird.',
    }
)
