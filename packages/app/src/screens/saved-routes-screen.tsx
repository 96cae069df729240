import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const SavedRoutesScreen = (): ReactElement => <Page title="SavedRoutes" />
