import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const LicencesScreen = (): ReactElement => <Page title="Licences" />
