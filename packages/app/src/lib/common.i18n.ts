import { bilingual } from './strings'

export const commonStrings = bilingual(
    {
        back: 'Back',
        cancel: 'Cancel',
        close: 'Close',
        loading: 'Loading',
        refresh: 'Refresh',
        retry: 'Retry',
        section: {
            warnings: 'Warnings',
            closures: 'Closures',
            roadworks: 'Roadworks',
            parking: 'Parking',
            charging: 'Charging',
        },
        minutes: '{{minutes}} min',
        hours: '{{hours}} h',
        hoursAndMinutes: '{{hours}} h {{minutes}} min',
    },
    {
        back: 'Zurück',
        cancel: 'Abbrechen',
        close: 'Schließen',
        loading: 'Wird geladen',
        refresh: 'Aktualisieren',
        retry: 'Erneut versuchen',
        section: {
            warnings: 'Warnungen',
            closures: 'Sperrungen',
            roadworks: 'Baustellen',
            parking: 'Parken',
            charging: 'Laden',
        },
        minutes: '{{minutes}} Min.',
        hours: '{{hours}} Std.',
        hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
    }
)
