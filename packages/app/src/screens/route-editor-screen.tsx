import type { ReactElement } from 'react'

import { Page } from '../components/ui/page'

export const RouteEditorScreen = (): ReactElement => <Page title="RouteEditor" />
