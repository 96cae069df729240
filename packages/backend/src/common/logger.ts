/** Never coordinates, searches, client addresses or feedback text. */
export type LogFields = Record<string, string | number | boolean | null>

export type Logger = Record<'info' | 'warn' | 'error', (event: string, fields?: LogFields) => void>

export const createLogger = (writeLine: (line: string) => void): Logger => {
    const logAt =
        (level: keyof Logger): Logger['info'] =>
        (event, fields) => {
            writeLine(JSON.stringify({ time: new Date().toISOString(), level, event, ...fields }))
        }
    return { info: logAt('info'), warn: logAt('warn'), error: logAt('error') }
}
