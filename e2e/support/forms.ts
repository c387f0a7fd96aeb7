import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const heading = (scope: Scope, name: string): Locator =>
  scope.getByRole('heading', { name, exact: true });

/** Types into each labelled field, then presses the button. */
export async function submit(
  scope: Scope,
  fields: Record<string, string>,
  action: string,
): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await button(scope, action).click();
}

export function signIn(page: Page, login: { email: string; password: string }): Promise<void> {
  return submit(page, { Email: login.email, Password: login.password }, 'Sign in');
}
