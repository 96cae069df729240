import { join } from 'node:path'
import { crc32 } from 'node:zlib'

import { type NewEntry, packEntry, type PackedEntry } from '../places/entry.ts'
import { createIndexWriter } from '../places/index-writer.ts'
import { keyOf } from '../places/spelling.ts'

import { createDiskBuckets } from './disk-buckets.ts'
import { createAddressSurvey } from './entries/address-survey.ts'
import { createGazetteer } from './entries/gazetteer.ts'
import { motorwayEntries } from './entries/motorway-entries.ts'
import { gatherPostcodes, postcodeEntry } from './entries/postcode-entries.ts'
import { settlementEntries } from './entries/settlement-entries.ts'
import { type NamedMark, streetEntries } from './entries/street-entries.ts'
import { transportEntries } from './entries/transport-entries.ts'
import { readFeatures } from './features/read-features.ts'
import { beginStep, type ImportJob } from './import-job.ts'
import type { PbfFile } from './pbf/pbf-file.ts'

const FILE_BYTES_PER_STREET_BUCKET = 500_000
const MAX_STREET_BUCKETS = 1000
const RANKS_PER_IMPORTANCE = 200

interface PlacesBuild {
    file: PbfFile
    scratchDir: string
    placesFile: string
    onSound: () => void
}

export const buildPlaces = async ({ placesFile, ...reading }: PlacesBuild, job: ImportJob): Promise<void> => {
    const survey = createAddressSurvey()
    const marksByName = createDiskBuckets<NamedMark>(join(reading.scratchDir, 'streets'))
    const bucketCount = Math.min(MAX_STREET_BUCKETS, Math.ceil(reading.file.bytes / FILE_BYTES_PER_STREET_BUCKET))
    const landmarks = await readFeatures(
        {
            ...reading,
            onMark: (mark) => {
                survey.add(mark)
                if (mark.street !== undefined)
                    marksByName.add(crc32(keyOf(mark.street)) % bucketCount, mark as NamedMark)
            },
        },
        job
    )

    const reportStreets = beginStep(job, 'Finding the town of each street')
    const entriesByRank = createDiskBuckets<PackedEntry>(join(reading.scratchDir, 'entries'))
    const addEntries = (entries: Iterable<NewEntry>): void => {
        for (const entry of entries) {
            entriesByRank.add(Math.round(-entry.importance * RANKS_PER_IMPORTANCE), packEntry(entry))
        }
    }
    const gazetteer = createGazetteer(
        landmarks.filter(({ kind }) => kind === 'settlement'),
        survey
    )
    const postcodes = gatherPostcodes(survey.mentions.values(), gazetteer)
    addEntries(settlementEntries(gazetteer, postcodes))
    addEntries(postcodes.map((area) => postcodeEntry(area, gazetteer)))
    addEntries(transportEntries(landmarks, gazetteer))
    addEntries(motorwayEntries(landmarks, gazetteer))
    for await (const { items, shareDone } of marksByName.drain()) {
        reportStreets(shareDone)
        addEntries(streetEntries(items, gazetteer))
    }

    const reportWriting = beginStep(job, 'Writing the place index')
    const writer = createIndexWriter(placesFile)
    try {
        for await (const { items, shareDone } of entriesByRank.drainInBatches()) {
            reportWriting(shareDone)
            writer.append(items)
        }
        writer.finish()
    } finally {
        writer.close()
    }
}
