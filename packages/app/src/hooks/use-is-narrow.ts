import { useWindowDimensions } from 'react-native'

import { sizes } from '../theme'

export const useIsNarrow = (): boolean => useWindowDimensions().width < sizes.narrowScreen
