import { useEffect, useState } from 'react'
import { Keyboard, useWindowDimensions } from 'react-native'

import { sizes } from '../../theme'

/** Whether so little height is left, as above a small phone's keyboard, that a pinned button would hide the form. */
export const useIsCramped = (): boolean => {
    const { height, fontScale } = useWindowDimensions()
    const [keyboardHeight, setKeyboardHeight] = useState(0)
    useEffect(() => {
        const listeners = [
            Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboardHeight(endCoordinates.height)),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
        ]
        return () => listeners.forEach((listener) => listener.remove())
    }, [])
    return height - keyboardHeight < sizes.roomyForm * fontScale
}
