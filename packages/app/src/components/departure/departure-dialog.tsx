import {
    DAY_MS,
    departureToArriveBy,
    judgeAgain,
    MAX_DEPARTURE_DAYS,
    MINUTE_MS,
    type RouteCheckAnswer,
} from '@motorway-traffic/shared'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useHandler } from '../../hooks/use-handler'
import { joinFacts } from '../../lib/format'
import { ConfirmButtons } from '../ui/confirm-buttons'
import { Dialog } from '../ui/dialog'
import { Disc } from '../ui/disc'
import { ErrorText } from '../ui/error-text'
import { Box, Text } from '../ui/primitives'
import { SegmentedControl } from '../ui/segmented-control'
import { verdictLook } from '../verdict/verdict-look'
import { verdictHeadline } from '../verdict/verdict-sentence'

import { OutlookChart } from './outlook-chart'
import { TimeSteppers } from './time-steppers'
import { arrivalOf, type DepartureProps, leavingText, toDepartAt } from './trip-times'
import { quarterAfter } from './wall-clock'

const MODES = ['leave', 'arrive'] as const

/** The time that the user asks for, which may be one that cannot be had. */
interface Wish {
    mode: (typeof MODES)[number]
    atMs: number
    problem?: 'past' | 'tooFar' | 'tooLate'
}

interface DepartureDialogProps extends DepartureProps {
    departAt: string | null
    answer: RouteCheckAnswer | undefined
    onClose: () => void
}

/** A choice is judged here at once. The screen beneath, which is slower to draw, takes it on closing. */
export const DepartureDialog = (props: DepartureDialogProps): ReactElement => {
    const { answer, nowMs, onChange, onClose } = props
    const { t } = useTranslation('departure')
    const [departAt, setDepartAt] = useState(props.departAt)
    const departMs = departAt === null ? nowMs : Math.max(nowMs, Date.parse(departAt))
    const lastMs = nowMs + MAX_DEPARTURE_DAYS * DAY_MS
    const [wish, setWish] = useState<Wish>({ mode: 'leave', atMs: departMs })

    const choose = (mode: Wish['mode'], atMs: number): void => {
        const wantedMs = mode === 'arrive' && answer !== undefined ? departureToArriveBy(answer, nowMs, atMs) : atMs
        if (wantedMs === undefined) setWish({ mode, atMs, problem: 'tooLate' })
        else if (wantedMs <= nowMs - MINUTE_MS) setWish({ mode, atMs, problem: 'past' })
        else setWish({ mode, atMs, problem: atMs > lastMs && quarterAfter(wantedMs) > lastMs ? 'tooFar' : undefined })
        setDepartAt(toDepartAt(Math.min(wantedMs ?? nowMs, lastMs), nowMs))
    }
    const closeWith = (chosen: string | null): void => {
        onClose()
        if (chosen !== props.departAt) onChange(chosen)
    }
    const confirm = useHandler(() => closeWith(departAt))
    const judged = useMemo(
        () =>
            answer === undefined || departMs === Date.parse(answer.departAt)
                ? answer
                : judgeAgain(answer, nowMs, departMs),
        [answer, nowMs, departMs]
    )
    const chooseMode = useHandler((mode: Wish['mode']) =>
        setWish({ mode, atMs: mode === 'arrive' && judged ? Date.parse(judged.verdict.arriveAt) : departMs })
    )
    const modes = MODES.map((value) => ({ value, label: t(`mode.${value}`) }))
    const arrival = judged === undefined ? '' : arrivalOf(judged)

    // What Done will take stays in view with it.
    const outcome = (
        <Box gap="m">
            {judged !== undefined && (
                <Box
                    flexDirection="row"
                    alignItems="center"
                    gap="s"
                    role="status"
                    aria-live="polite"
                    testID={`choice-${judged.verdict.level}`}
                >
                    <Disc {...verdictLook(judged.verdict)} />
                    <Box flex={1}>
                        <Text variant="detailStrong">{verdictHeadline(judged.verdict, departMs)}</Text>
                        <Text variant="detail">
                            {joinFacts(leavingText(departAt, nowMs), t('arrive', { time: arrival }))}
                        </Text>
                    </Box>
                </Box>
            )}
            {wish.problem !== undefined && <ErrorText>{t(wish.problem, { time: arrival })}</ErrorText>}
            <ConfirmButtons
                label={t('done')}
                cancelLabel={t('now')}
                onConfirm={confirm}
                onCancel={() => closeWith(null)}
            />
        </Box>
    )

    return (
        <Dialog title={t('title')} onClose={confirm} actions={outcome}>
            {answer !== undefined && (
                <SegmentedControl label={t('modes')} options={modes} value={wish.mode} onChange={chooseMode} />
            )}
            <TimeSteppers atMs={wish.atMs} onChange={(atMs) => choose(wish.mode, atMs)} />
            {answer !== undefined && (
                <OutlookChart
                    departMs={departMs}
                    answer={answer}
                    nowMs={nowMs}
                    onPick={(atMs) => choose('leave', Math.min(Math.max(atMs, nowMs), lastMs))}
                />
            )}
        </Dialog>
    )
}
