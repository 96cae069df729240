import { join } from 'node:path'

import type { LatLon } from '@motorway-traffic/shared'

import { centreOf } from '../../places/geometry.ts'
import { NO_ROADS } from '../import-failure.ts'
import { beginStep, type ImportJob } from '../import-job.ts'
import { decodeBlock } from '../pbf/decode-block.ts'
import { createIdJoin, unsortedFile } from '../pbf/id-join.ts'
import type { PbfFile } from '../pbf/pbf-file.ts'

import {
    isRoad,
    type Landmark,
    readAddress,
    readLandmark,
    readRoad,
    type StreetMark,
    WANTED_KEYS,
} from './read-tags.ts'

const CORNERS_PER_OUTLINE = 12

export type Located<Thing> = Thing & LatLon

interface FeatureReading {
    file: PbfFile
    scratchDir: string
    onMark: (mark: Located<StreetMark>) => void
    /** Called once the whole file has proved readable and to hold roads. */
    onSound: () => void
}

/** A mark takes the position of one node. An area, given by its number, takes the centre of several. */
type Waiting = StreetMark | number

const spreadOver = (ids: number[]): number[] => {
    const step = Math.ceil(ids.length / CORNERS_PER_OUTLINE)
    return [...new Set(ids)].filter((_, index) => index % step === 0)
}

/** Streams the marks to `onMark`, and returns the landmarks with those that are nodes first. */
export const readFeatures = async (reading: FeatureReading, job: ImportJob): Promise<Located<Landmark>[]> => {
    const { file, scratchDir, onMark, onSound } = reading
    const nodes = createIdJoin<Waiting>(file, join(scratchDir, 'nodes'))
    const ways = createIdJoin<Waiting>(file, join(scratchDir, 'ways'))
    const landmarks: Located<Landmark>[] = []
    const areas: { landmark: Landmark; corners: LatLon[] }[] = []
    const seen = { ways: 0, roads: 0 }

    const waitForMembers = (members: typeof nodes, ids: number[], item: Waiting): void => {
        const middle = ids.length >> 1
        for (const id of typeof item === 'number' ? spreadOver(ids) : ids.slice(middle, middle + 1)) {
            members.waitFor(id, item)
        }
    }
    const addOutline = (
        members: typeof nodes,
        ids: () => number[],
        mark: StreetMark | null,
        area: Landmark | null
    ): void => {
        if (mark !== null) waitForMembers(members, ids(), mark)
        if (area !== null) waitForMembers(members, ids(), areas.push({ landmark: area, corners: [] }) - 1)
    }

    const report = beginStep(job, 'Reading names and addresses')
    for await (const [block, content] of file.read(file.blocks)) {
        report(block.offset / file.bytes)
        decodeBlock(content, {
            wantedKeys: WANTED_KEYS,
            node: (id, lat, lon, tags) => {
                if (seen.ways > 0) throw unsortedFile()
                nodes.see(id, block)
                if (tags === null) return
                const [mark, landmark] = [readAddress(tags), readLandmark(tags)]
                if (mark !== null) onMark(Object.assign(mark, { lat, lon }))
                if (landmark !== null) landmarks.push({ ...landmark, lat, lon })
            },
            way: (id, nodeIds, tags) => {
                ways.see(id, block)
                seen.ways++
                if (tags === null) return
                if (isRoad(tags)) seen.roads++
                addOutline(nodes, nodeIds, readRoad(tags) ?? readAddress(tags), readLandmark(tags))
            },
            relation: (wayIds, tags) => {
                if (tags === null) return
                // A town's boundary repeats its node, and its middle can be far from the town.
                addOutline(ways, wayIds, readAddress(tags), tags.place === undefined ? readLandmark(tags) : null)
            },
        })
    }
    if (seen.roads === 0) throw new Error(NO_ROADS)
    onSound()

    const reportLocating = beginStep(job, 'Locating streets and buildings')
    await ways.run(
        (take) => ({
            way: (id, nodeIds) => {
                for (let item = take(id); item !== undefined; item = take(id)) waitForMembers(nodes, nodeIds(), item)
            },
        }),
        () => reportLocating(0)
    )
    await nodes.run(
        (take) => ({
            node: (id, lat, lon) => {
                for (let item = take(id); item !== undefined; item = take(id)) {
                    if (typeof item === 'number') areas[item]?.corners.push({ lat, lon })
                    else onMark(Object.assign(item, { lat, lon }))
                }
            },
        }),
        reportLocating
    )
    const outlined = areas.filter(({ corners }) => corners.length > 0)
    return landmarks.concat(outlined.map(({ landmark, corners }) => ({ ...landmark, ...centreOf(corners) })))
}
