export { buildBackend as setup } from '../../../../scripts/lib/build-backend.ts'
