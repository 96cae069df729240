import { useBackendClock } from '../lib/backend-clock'

/** The backend's time. It moves every half minute, with every answer and on a return to the foreground. */
export const useNow = (): number => useBackendClock(({ nowMs }) => nowMs)
