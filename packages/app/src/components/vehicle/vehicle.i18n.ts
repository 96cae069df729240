import { bilingual } from '../../lib/strings'

export const vehicleStrings = bilingual(
    {
        title: 'My vehicle',
        change: 'My vehicle: {{kind}}',
        kind: {
            car: 'Car',
            trailer: 'Car with trailer',
            truck: 'Truck',
        },
        figure: {
            topSpeedKmh: 'Top speed in km/h',
            widthM: 'Width in metres',
            weightT: 'Weight in tonnes',
        },
        optional: 'Optional',
        outOfRange: 'Enter a number from {{min}} to {{max}}',
        truckRules: 'Times include a 45-minute break after each 4.5 hours.',
        notChecked: 'Bridges, heights and limits that are not in the reports are not checked.',
        save: 'Save',
    },
    {
        title: 'Mein Fahrzeug',
        change: 'Mein Fahrzeug: {{kind}}',
        kind: {
            car: 'Pkw',
            trailer: 'Mit Anhänger',
            truck: 'Lkw',
        },
        figure: {
            topSpeedKmh: 'Höchsttempo in km/h',
            widthM: 'Breite in Metern',
            weightT: 'Gewicht in Tonnen',
        },
        optional: 'Optional',
        outOfRange: 'Bitte eine Zahl von {{min}} bis {{max}} eingeben',
        truckRules: 'Nach je 4,5 Stunden sind 45 Minuten Pause eingerechnet.',
        notChecked: 'Brücken, Höhen und Beschränkungen, die nicht in den Meldungen stehen, werden nicht geprüft.',
        save: 'Speichern',
    }
)
