import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const MoreScreen = (): ReactElement => <Page title="More" />
