/** The map and the feed are each given as either this or a path. */
export const isWebAddress = (source: string): boolean => /^https?:/i.test(source)
