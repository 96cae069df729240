import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const MotorwaysScreen = (): ReactElement => <Page title="Motorways" />
