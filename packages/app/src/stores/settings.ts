import { REPORT_SECTIONS, sectionSchema, vehicleSchema } from '@motorway-traffic/shared'
import { z } from 'zod'
import { create } from 'zustand'

import { NAVIGATION_APPS } from '../lib/navigation-apps'
import { storedRecord } from '../lib/storage'

const settingsSchema = z.object({
    preferredNavApp: z.enum(NAVIGATION_APPS),
    lastRoadId: z.string().nullable(),
    servicesRouteId: z.string().nullable().describe('Services lists along this saved route, or else its road.'),
    servicesRoadId: z.string().nullable(),
    shownSections: z.array(sectionSchema),
    vehicle: vehicleSchema.nullable(),
    lastLeg: z.object({ route: z.string(), endsAtPoint: z.int(), openedAtMs: z.number() }).nullable(),
})
export type Settings = z.infer<typeof settingsSchema>

export const useSettings = create<Settings>(() => ({
    preferredNavApp: 'system',
    lastRoadId: null,
    servicesRouteId: null,
    servicesRoadId: null,
    shownSections: [...REPORT_SECTIONS],
    vehicle: null,
    lastLeg: null,
}))

// A key for each, so that changing one never overwrites another that could not be read.
const recordOf = (name: keyof Settings): ReturnType<typeof storedRecord<unknown>> =>
    storedRecord<unknown>(`setting:1:${name}`, settingsSchema.shape[name])

// The first release had one road for both tabs.
const separateServicesRoad = async (): Promise<void> => {
    const own = recordOf('servicesRoadId')
    if ((await own.read()) === undefined) await own.write((await recordOf('lastRoadId').read()) ?? null)
}

export const restoreSettings = async (): Promise<void> => {
    await separateServicesRoad().catch(() => undefined)
    await Promise.allSettled(
        settingsSchema.keyof().options.map(async (name) => {
            const value = await recordOf(name).read()
            if (value !== undefined) useSettings.setState({ [name]: value })
        })
    )
}

/** Takes effect at once. Resolves to whether it will outlast a restart too. */
export const changeSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<boolean> => {
    useSettings.setState({ [name]: value })
    return recordOf(name)
        .write(value)
        .then(
            () => true,
            () => false
        )
}
