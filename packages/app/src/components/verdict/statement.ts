import type { Mention } from '@motorway-traffic/shared'

import { capitalised } from '../../lib/format'

/** One thing that the verdict says. Its title stands alone, and its detail continues the sentence. */
export interface Statement {
    title: string
    detail: string
    sentence: string
    /** It does not change this answer, so it shows only among the details. */
    isAside?: boolean
    /** Roadworks or a clear road, which matter less than the reason for a way round. */
    isMild?: boolean
    /** The report that it is about. */
    about?: Pick<Mention, 'id' | 'alongM'>
}

export const statement = (title: string, detail = '', about?: Mention, joint = ', '): Statement => ({
    title: capitalised(title),
    detail,
    sentence: capitalised(detail === '' ? title : title + joint + detail),
    about,
})
