import { existsSync, readFileSync } from 'node:fs'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

import { toRoadId } from '@motorway-traffic/shared'

import { SetupFailure } from '../../common/errors.ts'

import { readRoadIds } from './adapter/read-road-ids.ts'
import { reasonOf } from './failure-reason.ts'
import type { LocalReplies } from './local-feed.ts'

const readJson = (file: string): unknown => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined)

const listedRoadIds = (file: string): string[] => {
    try {
        return existsSync(file) ? readRoadIds(readJson(file)) : []
    } catch (error) {
        throw new SetupFailure(`The recording's list of roads cannot be read (${reasonOf(error)}): ${file}`)
    }
}

/** A folder with roads.json, parking-live.json and a `<road>/<service>.json` for each list, all optional. */
export const recordedReplies = async (folder: string): Promise<LocalReplies> => {
    const names = await readdir(folder).catch(() => {
        throw new SetupFailure(`The feed is neither an http(s) address nor a folder that can be read: ${folder}`)
    })
    const roadIds = [...listedRoadIds(join(folder, 'roads.json')), ...names.flatMap((name) => toRoadId(name) ?? [])]
    if (roadIds.length === 0) {
        throw new SetupFailure(`This is no recording, as it has no roads.json and no folder such as A1: ${folder}`)
    }
    return {
        roadIds: () => roadIds,
        listsAllRoads: names.includes('roads.json'),
        list: (roadId, service) => {
            const file = join(folder, names.find((name) => toRoadId(name) === roadId) ?? roadId, `${service}.json`)
            return existsSync(file) ? readJson(file) : { [service]: [] }
        },
        truckCounts: () => readJson(join(folder, 'parking-live.json')) ?? [],
    }
}
