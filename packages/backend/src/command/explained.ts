import { getSystemErrorMap } from 'node:util'

import { SetupFailure } from '../common/errors.ts'

const reasonOf = ({ errno = 0, message }: NodeJS.ErrnoException): string =>
    getSystemErrorMap().get(errno)?.[1] ?? message

/** Turns the failure of a step into one line: what could not be done, and the system's reason. */
export const explained = async <Result>(problem: string, step: () => Result | Promise<Result>): Promise<Result> => {
    try {
        return await step()
    } catch (error) {
        throw new SetupFailure(`${problem}: ${reasonOf(error as Error)}.`)
    }
}
