export { importMap } from './import-map.ts'
export { findImportedMap, type ImportedMap } from './map-folder.ts'
