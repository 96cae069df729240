import { DEFAULT_DATA_DIR } from './data-dir.ts'
import { FLAGS } from './flags.ts'

const GERMANY_EXTRACT = 'https://download.geofabrik.de/europe/germany-latest.osm.pbf'
const NPM_COMMANDS: Record<string, string> = { start: 'npm start --', app: 'npm run app --' }

const flagLines = FLAGS.map(
    ({ name, value = '', variable, description }) =>
        `  ${`--${name} ${value}`.padEnd(22)}${variable}\n      ${description}`
)

export const HELP = `Serves the motorway traffic API and the web app on one port. With no map it runs on sample data.

Usage:
  motorway-traffic [flags]            Start the server.
  motorway-traffic import --map ...   Import a map. A server on the same data folder takes it by itself.
  motorway-traffic check [flags]      Check the flags, paths and port, and start nothing.
  motorway-traffic feedback [flags]   Print the feedback in the data folder, oldest first.

Flags, each with its environment variable:
${flagLines.join('\n')}
  -h, --help
  -v, --version

The user's data folder is ${DEFAULT_DATA_DIR}.

To go live:
  motorway-traffic --map ${GERMANY_EXTRACT}`

export const sampleNotice = (environment: NodeJS.ProcessEnv): string => {
    const command = NPM_COMMANDS[environment.npm_lifecycle_event ?? ''] ?? 'motorway-traffic'
    return `This is the stand-in: a schematic map and sample data, not real traffic. To go live:
  ${command} --map ${GERMANY_EXTRACT}`
}
