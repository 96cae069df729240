#!/usr/bin/env node
import { version } from '../../../package.json'

import { type Command, readCommand } from './command/command-line.ts'
import { dataDirOf } from './command/data-dir.ts'
import { HELP } from './command/help.ts'
import { printFeedback } from './command/print-feedback.ts'
import { runImport } from './command/run-import.ts'
import { checkStart, runServer } from './command/run-server.ts'
import { SetupFailure } from './common/errors.ts'
import { createLogger } from './common/logger.ts'

const log = createLogger(console.error)

const run = async (command: Command): Promise<void> => {
    if (command.name === 'help') console.log(HELP)
    else if (command.name === 'version') console.log(version)
    else if (command.name === 'feedback') await printFeedback(dataDirOf(command.flags), log)
    else if (command.name === 'import') await runImport(command.flags)
    else if (command.name === 'check') await checkStart(command.flags)
    else await runServer(command.flags, log)
}

try {
    await run(readCommand(process.argv.slice(2), process.env))
} catch (error) {
    console.error(error instanceof SetupFailure ? `motorway-traffic: ${error.message.replace(/\s+/g, ' ')}` : error)
    process.exitCode = 1
}
// A start that failed half way can leave the feed's timers running.
process.exit()
