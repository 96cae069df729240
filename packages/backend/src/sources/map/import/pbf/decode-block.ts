import { PbfReader } from 'pbf'

// Field numbers of osmformat.proto.
const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 }
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 }
const ELEMENT = { id: 1, keys: 2, values: 3 }
const NODE = { lat: 8, lon: 9, denseTags: 10 }
const WAY_NODES = 8
const RELATION = { members: 9, memberTypes: 10 }
const WAY_MEMBER = 1

export type Tags = Partial<Record<string, string>>

/**
 * Callbacks in place of objects, since Germany has 400 million nodes and few of them matter. `tags` holds only
 * `wantedKeys`, and is null for an element with none of them.
 */
export interface BlockVisitor {
    wantedKeys?: ReadonlySet<string>
    node?: (id: number, lat: number, lon: number, tags: Tags | null) => void
    way?: (id: number, nodeIds: () => number[], tags: Tags | null) => void
    relation?: (wayIds: () => number[], tags: Tags | null) => void
}

interface Block {
    strings: string[]
    isWanted: boolean[]
    groups: Uint8Array[]
    granularity: number
    latOffset: number
    lonOffset: number
}

const NO_BYTES = new Uint8Array()

const readBlock = (content: Uint8Array, wantedKeys: BlockVisitor['wantedKeys']): Block => {
    const block: Block = { strings: [], isWanted: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 }
    new PbfReader(content).readFields((field, _, pbf) => {
        if (field === BLOCK.group) block.groups.push(pbf.readBytes())
        else if (field === BLOCK.granularity) block.granularity = pbf.readVarint()
        else if (field === BLOCK.latOffset) block.latOffset = pbf.readVarint(true)
        else if (field === BLOCK.lonOffset) block.lonOffset = pbf.readVarint(true)
        else if (field === BLOCK.strings && wantedKeys !== undefined) {
            pbf.readMessage(() => block.strings.push(pbf.readString()), null)
            block.isWanted = block.strings.map((text) => wantedKeys.has(text))
        }
    }, null)
    return block
}

const withTag = (tags: Tags | null, block: Block, key: number, value: number): Tags | null => {
    if (block.isWanted[key] !== true) return tags
    const all = tags ?? {}
    all[block.strings[key] ?? ''] = block.strings[value]
    return all
}

const degrees = (units: number, offset: number, { granularity }: Block): number => (offset + units * granularity) / 1e9

const visitDenseNodes = (pbf: PbfReader, block: Block, visit: NonNullable<BlockVisitor['node']>): void => {
    const columns = pbf.readMessage((field, all: Uint8Array[]) => (all[field] = pbf.readBytes()), [])
    const column = (field: number): PbfReader => new PbfReader(columns[field] ?? NO_BYTES)
    const [ids, lats, lons] = [column(ELEMENT.id), column(NODE.lat), column(NODE.lon)]
    const pairs = block.strings.length === 0 ? new PbfReader(NO_BYTES) : column(NODE.denseTags)
    for (let id = 0, lat = 0, lon = 0; ids.pos < ids.length;) {
        id += ids.readSVarint()
        lat += lats.readSVarint()
        lon += lons.readSVarint()
        let tags: Tags | null = null
        while (pairs.pos < pairs.length) {
            const key = pairs.readVarint()
            if (key === 0) break
            tags = withTag(tags, block, key, pairs.readVarint())
        }
        visit(id, degrees(lat, block.latOffset, block), degrees(lon, block.lonOffset, block), tags)
    }
}

const readIds = (bytes: Uint8Array = NO_BYTES): number[] => {
    const pbf = new PbfReader(bytes)
    const ids: number[] = []
    for (let id = 0; pbf.pos < pbf.length;) ids.push((id += pbf.readSVarint()))
    return ids
}

const visitElement = (kind: number, pbf: PbfReader, block: Block, visitor: BlockVisitor): void => {
    const end = pbf.readVarint() + pbf.pos
    const keys: number[] = []
    const values: number[] = []
    const memberTypes: number[] = []
    let [id, lat, lon] = [0, 0, 0]
    let members: Uint8Array | undefined
    for (let field = pbf.nextField(end); field !== 0; field = pbf.nextField(end)) {
        if (field === ELEMENT.id) id = kind === GROUP.node ? pbf.readSVarint() : pbf.readVarint(true)
        else if (field === ELEMENT.keys) pbf.readPackedVarint(keys)
        else if (field === ELEMENT.values) pbf.readPackedVarint(values)
        else if (kind === GROUP.node && field === NODE.lat) lat = degrees(pbf.readSVarint(), block.latOffset, block)
        else if (kind === GROUP.node && field === NODE.lon) lon = degrees(pbf.readSVarint(), block.lonOffset, block)
        else if (field === (kind === GROUP.way ? WAY_NODES : RELATION.members)) members = pbf.readBytes()
        else if (kind === GROUP.relation && field === RELATION.memberTypes) pbf.readPackedVarint(memberTypes)
    }
    const tags = keys.reduce<Tags | null>((all, key, index) => withTag(all, block, key, values[index] ?? 0), null)
    if (kind === GROUP.node) visitor.node?.(id, lat, lon, tags)
    else if (kind === GROUP.way) visitor.way?.(id, () => readIds(members), tags)
    else visitor.relation?.(() => readIds(members).filter((_, index) => memberTypes[index] === WAY_MEMBER), tags)
}

export const decodeBlock = (content: Uint8Array, visitor: BlockVisitor): void => {
    const block = readBlock(content, visitor.wantedKeys)
    for (const group of block.groups) {
        new PbfReader(group).readFields((kind, _, pbf) => {
            if (kind !== GROUP.denseNodes) visitElement(kind, pbf, block, visitor)
            else if (visitor.node !== undefined) visitDenseNodes(pbf, block, visitor.node)
        }, null)
    }
}
