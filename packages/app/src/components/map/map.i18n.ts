import { bilingual } from '../../lib/strings'

export const mapStrings = bilingual(
    {
        map: 'Map',
        zoomIn: 'Zoom in',
        zoomOut: 'Zoom out',
        fit: 'Show the whole route',
        cluster: '{{label}}, and {{more}} more',
        avoided: 'Avoided closure: {{place}}',
        near: 'Near {{town}}',
        bearing: '{{km}} km {{direction}} of {{town}}',
        compass: {
            n: 'north',
            ne: 'north-east',
            e: 'east',
            se: 'south-east',
            s: 'south',
            sw: 'south-west',
            w: 'west',
            nw: 'north-west',
        },
        credit: '© OpenStreetMap contributors',
        failed: 'Map not loaded. Retry',
    },
    {
        map: 'Karte',
        zoomIn: 'Vergrößern',
        zoomOut: 'Verkleinern',
        fit: 'Ganze Route zeigen',
        cluster: '{{label}} und {{more}} weitere',
        avoided: 'Umfahrene Sperrung: {{place}}',
        near: 'Bei {{town}}',
        bearing: '{{km}} km {{direction}} von {{town}}',
        compass: {
            n: 'nördlich',
            ne: 'nordöstlich',
            e: 'östlich',
            se: 'südöstlich',
            s: 'südlich',
            sw: 'südwestlich',
            w: 'westlich',
            nw: 'nordwestlich',
        },
        credit: '© OpenStreetMap-Mitwirkende',
        failed: 'Karte erneut laden',
    }
)
