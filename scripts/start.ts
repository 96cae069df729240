import { buildBackend } from './lib/build-backend.ts'
import { buildWeb } from './lib/build-web.ts'
import { BACKEND_BUNDLE, BACKEND_ENTRY, tool, USER_DIR } from './lib/paths.ts'
import { exitCodeOf, launch, succeeds } from './lib/processes.ts'

const args = process.argv.slice(2)
const servesNothing =
    ['import', 'check', 'feedback'].includes(args[0] ?? '') || args.some((arg) => /^-(h|v|-help|-version)$/.test(arg))

const refuseBadFlags = async (): Promise<void> => {
    if (!(await succeeds(process.execPath, [BACKEND_BUNDLE, 'check', ...args], { cwd: USER_DIR }))) process.exit(1)
}

if (!servesNothing) {
    await buildBackend()
    await buildWeb(refuseBadFlags)
}
const [runner, entry] = servesNothing ? [tool('tsx'), BACKEND_ENTRY] : [process.execPath, BACKEND_BUNDLE]
process.exitCode = await exitCodeOf(launch(runner, [entry, ...args], { cwd: USER_DIR }))
