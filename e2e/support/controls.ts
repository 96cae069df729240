import type { Page } from 'playwright-core'

/** Only what is visible, as the screens below stay in the page. */
export const control = (page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true })

export const button = (page: Page, name: string | RegExp) => control(page, 'button', name)

export const field = (page: Page, name: string) => control(page, 'textbox', name)

export const dialogButton = (page: Page, name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true })
