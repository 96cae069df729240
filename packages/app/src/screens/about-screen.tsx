import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const AboutScreen = (): ReactElement => <Page title="About" />
