import { bilingual } from '../../lib/strings'

export const moreStrings = bilingual(
    {
        about: 'About and data sources',
        licences: 'Open-source licences',
        version: 'Version {{version}}',
        topic: {
            app: {
                title: 'This app',
                text: 'It shows what you will meet on a German motorway route: on your side of the road, at the time you get there. It is free, and has no adverts and no accounts.\n\nThis is not the official app of Die Autobahn GmbH des Bundes, and is not connected with it. Reports can be late or incomplete. Signs on the road always come first.',
            },
            traffic: {
                title: 'Traffic data',
                text: 'Warnings, closures, roadworks, rest areas and charging stations come from Die Autobahn GmbH des Bundes (autobahn.de). Its own descriptions are in German. All times are German local time.',
            },
            maps: {
                title: 'Routes and maps',
                text: 'Routes, place search and the app’s own map: © OpenStreetMap contributors, under the Open Database Licence (ODbL), openstreetmap.org/copyright.\n\nThe map is drawn by Google Maps where the app was built with it. The app’s own map takes Germany’s outline from the world-countries data set (github.com/mledoze/countries), also under the ODbL.',
            },
            sent: {
                title: 'What is sent',
                text: 'The app’s server receives what you type into a place field, the points, departure time and vehicle of a route to check it, the motorway that you open, and the part of the app’s own map that you look at. It stores none of these. Saved routes are checked when the app opens. Your position and heading are sent only for “My location” and “Check from here”.\n\nFeedback is stored with its category and time, the app’s version, the name of the operating system and, if you give one, your reply address.\n\nWhere Google draws the map, Google learns which area you look at. A navigation app receives the points that you hand to it.',
            },
            kept: {
                title: 'What stays on this device',
                text: 'Your list of saved routes, their names and usual times, your recent places and your settings. They are also left out of backups. There is no tracking, and no identifier for you or your device.',
            },
        },
    },
    {
        about: 'Info und Datenquellen',
        licences: 'Open-Source-Lizenzen',
        version: 'Version {{version}}',
        topic: {
            app: {
                title: 'Diese App',
                text: 'Sie zeigt, was auf einer Autobahnroute zu erwarten ist: in der eigenen Fahrtrichtung und zur Zeit der Durchfahrt. Sie ist kostenlos, werbefrei und braucht kein Konto.\n\nDies ist nicht die offizielle App der Autobahn GmbH des Bundes, und es besteht keine Verbindung zu ihr. Meldungen können verspätet oder unvollständig sein. Die Beschilderung vor Ort hat immer Vorrang.',
            },
            traffic: {
                title: 'Verkehrsdaten',
                text: 'Warnungen, Sperrungen, Baustellen, Rastanlagen und Ladestationen stammen von der Autobahn GmbH des Bundes (autobahn.de). Alle Zeiten sind deutsche Ortszeit.',
            },
            maps: {
                title: 'Routen und Karten',
                text: 'Routen, Ortssuche und die eigene Karte der App: © OpenStreetMap-Mitwirkende, unter der Open Database License (ODbL), openstreetmap.org/copyright.\n\nDie Karte stammt von Google Maps, sofern die App damit erstellt wurde. Die eigene Karte nutzt den Umriss Deutschlands aus dem Datensatz world-countries (github.com/mledoze/countries), ebenfalls unter der ODbL.',
            },
            sent: {
                title: 'Was gesendet wird',
                text: 'Der Server der App erhält Eingaben in der Ortssuche, Orte, Abfahrtszeit und Fahrzeug einer Route zum Prüfen, die geöffnete Autobahn und den Ausschnitt der eigenen Karte. Nichts davon wird dort gespeichert. Gespeicherte Routen werden beim Öffnen der App geprüft. Standort und Fahrtrichtung werden nur für „Mein Standort“ und „Ab hier prüfen“ gesendet.\n\nFeedback wird mit Kategorie, Zeitpunkt, App-Version, dem Namen des Betriebssystems und, falls angegeben, der Antwortadresse gespeichert.\n\nStammt die Karte von Google, erfährt Google den angezeigten Ausschnitt. Eine Navigations-App erhält die Orte, die an sie übergeben werden.',
            },
            kept: {
                title: 'Was auf dem Gerät bleibt',
                text: 'Die Liste der gespeicherten Routen, ihre Namen und üblichen Zeiten, die letzten Orte und die Einstellungen. Sie sind auch von Backups ausgenommen. Es gibt kein Tracking und keine Kennung für Person oder Gerät.',
            },
        },
    }
)
