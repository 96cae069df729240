import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { press } from './support/actions'
import { backend, refusal } from './support/fake-backend'
import { network } from './support/fake-network'
import { renderApp, restartApp } from './support/render-app'

const MESSAGE = 'The closure at Kamen had ended.'
const REPLY_FIELD = 'Reply address (optional)'

const type = (label: string, text: string) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

beforeEach(async () => {
    backend.on('/feedback', () => ({}))
    await renderApp('Feedback')
})

test('it sends the form, the version and the system, and then forgets the message', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Bug' }))
    await type('Message', MESSAGE)
    await type(REPLY_FIELD, ' driver@example.com ')
    await press('Send')
    await screen.findByText('Thank you')
    expect(backend.requestsTo('/feedback').map(({ body }) => body)).toEqual([
        {
            category: 'bug',
            message: MESSAGE,
            replyTo: 'driver@example.com',
            appVersion: expect.any(String),
            osName: Platform.OS,
        },
    ])
    await restartApp('Feedback')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
})

test.each([
    ['Message', '  too short  ', /at least 10/],
    ['Message', '👍👍👍👍👍', /at least 10/],
    ['Message', 'x'.repeat(2001), /Shorten this to 2000/],
    [REPLY_FIELD, 'driver at example', /not an email address/],
])('a bad %s is named, kept and not sent', async (label, text, reason) => {
    await type('Message', MESSAGE)
    await type(label, text)
    await press('Send')
    expect(screen.getByRole('alert')).toHaveTextContent(reason)
    expect(screen.getByLabelText(label).props.value).toBe(text)
    expect(backend.requestsTo('/feedback')).toEqual([])
})

test('a draft survives a restart', async () => {
    await type('Message', 'Half a tho')
    await restartApp('Feedback')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a tho')
})

test.each([
    ['offline', () => act(() => network.setOnline(false))],
    ['refused', () => backend.on('/feedback', () => refusal('feedback-full'))],
    ['never answered', () => backend.on('/feedback', () => new Promise(() => {}))],
])('a message that was %s comes back as failed, and Retry sends it', async (_case, breakSending) => {
    await type('Message', MESSAGE)
    breakSending()
    await press('Send')
    expect(screen.queryByText('Thank you')).toBeNull()

    await restartApp('Feedback')
    expect(screen.getByRole('alert')).toHaveTextContent(/Sending failed/)
    act(() => network.setOnline(true))
    backend.on('/feedback', () => ({}))
    await press('Retry')
    await screen.findByText('Thank you')
    expect(backend.requestsTo('/feedback').at(-1)?.body).toMatchObject({ message: MESSAGE })
})

test('a category chosen while a send is failing stays', async () => {
    let refuse = () => {}
    backend.on('/feedback', () => new Promise((resolve) => (refuse = () => resolve(refusal('internal')))))
    await type('Message', MESSAGE)
    await press('Send')
    await press('Suggestion', 'radio')
    await act(async () => refuse())
    await screen.findByText(/Sending failed/)
    expect(screen.getByRole('radio', { name: 'Suggestion' })).toBeChecked()
})

test('the counter counts an emoji as one character', async () => {
    await type('Message', '👍🇩🇪👨‍👩‍👧')
    expect(screen.getByText('3 of 2000 characters')).toBeOnTheScreen()
})
