import { useCallback, useLayoutEffect, useRef } from 'react'

/** One function for good that calls the latest `handle`, so that what only passes it to a control need not render again. */
export const useHandler = <Args extends unknown[]>(handle: (...args: Args) => void): ((...args: Args) => void) => {
    const latest = useRef(handle)
    useLayoutEffect(() => {
        latest.current = handle
    })
    return useCallback((...args) => latest.current(...args), [])
}
