import { isReportEntry, type RouteCheckAnswer, type RouteItem, type RouteReport } from '@motorway-traffic/shared'
import { useNavigation } from '@react-navigation/native'

import { useHandler } from '../../hooks/use-handler'
import { dataTimeOf } from '../../lib/data-age'
import type { ReportPart } from '../reports/report-params'

const toPart = ({ item, ...passing }: RouteReport): ReportPart => ({ report: item, passing })

/** `others` are the reports that share the entry's row. */
export type OpenDetail = (entry: RouteItem, others?: readonly RouteItem[]) => void

export const useOpenDetail = (answer: RouteCheckAnswer | undefined): OpenDetail => {
    const navigation = useNavigation()
    return useHandler((entry: RouteItem, others: readonly RouteItem[] = []) => {
        if (entry.section === 'parking') navigation.navigate('RestAreaDetail', { area: entry.item })
        else if (entry.section === 'charging') navigation.navigate('ChargingDetail', { station: entry.item })
        else if (answer !== undefined) {
            navigation.navigate('ReportDetail', {
                ...toPart(entry),
                others: others.filter(isReportEntry).map(toPart),
                dataAt: new Date(dataTimeOf(answer, [entry.section])).toISOString(),
            })
        }
    })
}
