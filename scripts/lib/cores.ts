/** Other checks are running beside this one. */
export const areCoresBusy = process.env.MOTORWAY_CORES_ARE_BUSY !== undefined
