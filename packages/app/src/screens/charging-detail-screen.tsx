import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const ChargingDetailScreen = (): ReactElement => <Page title="ChargingDetail" />
