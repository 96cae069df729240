export const NAVIGATION_APPS = ['system', 'google', 'apple', 'waze'] as const
export type NavigationApp = (typeof NAVIGATION_APPS)[number]

/** What a link is written for. `geo` is whichever map app Android offers. */
export type LinkTarget = Exclude<NavigationApp, 'system'> | 'geo'

export type Presence = 'installed' | 'missing' | 'unknown'

export interface Device {
    platform: 'ios' | 'android' | 'web'
    osVersion: string
    presence: Record<LinkTarget, Presence>
}

/** All that the hand-off needs of the phone. */
export interface AppLauncher {
    inspectDevice: () => Promise<Device>
    /** Rejects if nothing takes the link. */
    open: (url: string) => Promise<unknown>
}

export const appsOn = (platform: string): NavigationApp[] =>
    NAVIGATION_APPS.filter((app) => app !== 'apple' || platform !== 'android')
