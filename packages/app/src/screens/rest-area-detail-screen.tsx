import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const RestAreaDetailScreen = (): ReactElement => <Page title="RestAreaDetail" />
