import { isOnOurWay, type RouteItem } from '@motorway-traffic/shared'
import { useNavigation } from '@react-navigation/native'

export const useOpenDetail = (): ((entry: RouteItem) => void) => {
    const navigation = useNavigation()
    return (entry) => {
        const passing = isOnOurWay(entry) ? { at: entry.passAt, isMet: entry.relevance === 'affects' } : undefined
        if (entry.section === 'parking') navigation.navigate('RestAreaDetail', { area: entry.item })
        else if (entry.section === 'charging') navigation.navigate('ChargingDetail', { station: entry.item })
        else navigation.navigate('ReportDetail', { report: entry.item, passing })
    }
}
