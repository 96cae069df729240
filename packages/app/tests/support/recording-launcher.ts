import { launcher } from '../../src/components/hand-off/launcher'
import type { AppLauncher, Device, LinkTarget, Presence } from '../../src/lib/navigation-apps'

export const deviceWith = (system: string, presence: Presence = 'installed'): Device => {
    const android = system === 'android'
    const builtIn: Partial<Record<LinkTarget, Presence>> = android ? { apple: 'missing' } : { geo: 'missing' }
    return {
        platform: android ? 'android' : 'ios',
        osVersion: android ? '35' : system,
        presence: { google: presence, waze: presence, apple: 'unknown', geo: 'unknown', ...builtIn },
    }
}

/** Stands in for the phone, and collects the links that it opened. */
export const recordHandOffs = (device: Device, refused?: RegExp) => {
    const opened: string[] = []
    const recording: AppLauncher = {
        inspectDevice: async () => device,
        open: async (url) => {
            if (refused?.test(url)) throw new Error('No app takes this link.')
            opened.push(url)
        },
    }
    Object.assign(launcher, recording)
    return opened
}
