import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const RouteResultScreen = (): ReactElement => <Page title="RouteResult" />
