import { bilingual } from '../../lib/strings'

export const routeResultStrings = bilingual(
    {
        edit: 'Edit route',
        editLabel: 'Edit route: {{points}}',
        reverse: 'Reverse route',
        stops_one: '1 stop',
        stops_other: '{{count}} stops',
        expand: 'Expand the list',
        collapse: 'Show the map',
        fromHere: {
            check: 'Check from here',
            here: 'From here',
            refused: 'The app may not use your location. You can allow that in the phone’s settings.',
            unavailable: 'Your location could not be found. Try again in the open.',
            offRoute:
                'You are more than 5 km from this route. To start where you are, edit it and choose “My location”.',
            arrived: 'You are already at the destination.',
        },
    },
    {
        edit: 'Route bearbeiten',
        editLabel: 'Route bearbeiten: {{points}}',
        reverse: 'Route umkehren',
        stops_one: '1 Stopp',
        stops_other: '{{count}} Stopps',
        expand: 'Liste vergrößern',
        collapse: 'Karte zeigen',
        fromHere: {
            check: 'Ab hier prüfen',
            here: 'Ab hier',
            refused:
                'Die App darf den Standort nicht verwenden. Das lässt sich in den Einstellungen des Telefons erlauben.',
            unavailable: 'Der Standort wurde nicht gefunden. Bitte im Freien erneut versuchen.',
            offRoute:
                'Die Route ist mehr als 5 km entfernt. Für einen Start von hier die Route bearbeiten und „Mein Standort“ wählen.',
            arrived: 'Das Ziel ist schon erreicht.',
        },
    }
)
