import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const MotorwayDetailScreen = (): ReactElement => <Page title="MotorwayDetail" />
