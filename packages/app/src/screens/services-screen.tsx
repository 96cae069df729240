import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const ServicesScreen = (): ReactElement => <Page title="Services" />
