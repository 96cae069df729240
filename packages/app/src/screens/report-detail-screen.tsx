import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const ReportDetailScreen = (): ReactElement => <Page title="ReportDetail" />
