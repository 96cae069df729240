import { bilingual } from '../../lib/strings'

export const mapStrings = bilingual(
    {
        map: 'Map',
        zoomIn: 'Zoom in',
        zoomOut: 'Zoom out',
        fit: 'Show the whole route',
        cluster: '{{label}}, and {{more}} more',
        credit: '© OpenStreetMap contributors',
        failed: 'Map not loaded. Retry',
    },
    {
        map: 'Karte',
        zoomIn: 'Vergrößern',
        zoomOut: 'Verkleinern',
        fit: 'Ganze Route zeigen',
        cluster: '{{label}} und {{more}} weitere',
        credit: '© OpenStreetMap-Mitwirkende',
        failed: 'Karte erneut laden',
    }
)
