const CODES = { noRoadNearby: 171, noPath: 442, edgeWalkFailed: 443, snapFailed: 444 }

export const isEngineError = (error: unknown, kind: keyof typeof CODES): boolean =>
    error instanceof Error && 'code' in error && error.code === CODES[kind]
