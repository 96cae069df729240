export { openPlaceIndex, type PlaceIndex } from './place-index.ts'
