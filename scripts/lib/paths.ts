import { join, resolve } from 'node:path'

export const ROOT = resolve(import.meta.dirname, '../..')
export const APP_DIR = join(ROOT, 'packages/app')
export const DIST_DIR = join(ROOT, 'dist')
export const CACHE_DIR = join(ROOT, 'node_modules/.cache/motorway-traffic')

export const BACKEND_ENTRY = join(ROOT, 'packages/backend/src/cli.ts')
export const BACKEND_BUNDLE = join(DIST_DIR, 'server.mjs')

/** npm runs scripts in the root, but relative paths in their arguments mean where the user stands. */
export const USER_DIR = process.env.INIT_CWD ?? process.cwd()

export const tool = (name: string): string => join(ROOT, 'node_modules/.bin', name)
