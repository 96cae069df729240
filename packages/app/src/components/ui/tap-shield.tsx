import { type ReactElement, useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'

// Android takes two taps within 300 ms for a double tap. Unhurried thumbs take a little longer.
const DOUBLE_TAP_MS = 400
// What comes or goes later than this was not brought about by a tap that could still be doubled.
const AFTER_TAP_MS = 1000

const useShield = create(() => ({ isUp: false }))
let lowering: ReturnType<typeof setTimeout> | undefined
let tappedAtMs = -Infinity

export const noteTap = (): void => void (tappedAtMs = performance.now())

const raise = (): void => {
    if (performance.now() - tappedAtMs > AFTER_TAP_MS) return
    useShield.setState({ isUp: true })
    clearTimeout(lowering)
    lowering = setTimeout(() => useShield.setState({ isUp: false }), DOUBLE_TAP_MS)
}

/** For a screen or dialog: as it comes and goes, a double tap's second half must not land on what then lies beneath. */
export const useShieldOnChange = (): void =>
    useLayoutEffect(() => {
        raise()
        return raise
    }, [])

/** Lies above everything else in a window. */
export const TapShield = (): ReactElement | null =>
    useShield(({ isUp }) => isUp) ? <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden /> : null
