// Longer than a screen takes to slide in and draw its rows. Safari has no `requestIdleCallback`.
const OPENING_MS = 600

/** Holds back heavy work that nobody waits for until what has just arrived is on screen. */
export const afterOpening = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, OPENING_MS))
