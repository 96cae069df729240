import { type RouteItem } from '@motorway-traffic/shared'
import { useNavigation } from '@react-navigation/native'

export const useOpenDetail = (): ((entry: RouteItem) => void) => {
    const navigation = useNavigation()
    return (entry) => {
        if (entry.section === 'parking') navigation.navigate('RestAreaDetail', { area: entry.item })
        else if (entry.section === 'charging') navigation.navigate('ChargingDetail', { station: entry.item })
        else navigation.navigate('ReportDetail', { report: entry.item, passing: entry, dataAt: entry.item.fetchedAt })
    }
}
