import type { StoredFeedback } from './stored-feedback.ts'

// A terminal would obey these rather than show them.
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu

const harmless = (text: string): string =>
    text.replace(CONTROLS, (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`)

/** The text is indented, so that no message can pass itself off as the heading of another. */
export const describeFeedback = (feedback: StoredFeedback): string => {
    const { receivedAt, category, appVersion, osName, replyTo, message } = feedback
    const heading = `${receivedAt}  ${category}  ${appVersion} on ${osName}  ${replyTo ?? 'no reply address'}`
    return [heading, ...message.split(/\r?\n/).map((line) => `    ${line}`), ''].map(harmless).join('\n')
}
