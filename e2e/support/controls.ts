import { expect, type Locator, type Page } from '@playwright/test';

export interface Controls {
  button(name: string | RegExp): Locator;
  text(text: string | RegExp): Locator;
  press(name: string | RegExp): Promise<void>;
  /** Fills each labelled field. */
  fill(values: Record<string, string>): Promise<void>;
  /** Presses a button of the topmost sheet or dialog, and waits until all have closed. */
  finish(name: string): Promise<void>;
  openTab(name: string | RegExp): Promise<void>;
  /** Follows a link of the bottom bar or the sidebar. */
  goTo(name: string): Promise<void>;
}

/** What a person does on a screen, leaving out the screens that are mounted but hidden. */
export function controlsOf(page: Page): Controls {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const dialogs = page.getByRole('dialog');
  return {
    button,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    press: (name) => button(name).click(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) {
        await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
      }
    },
    async finish(name) {
      await dialogs.getByRole('button', { name, exact: true }).click();
      await expect(dialogs).toHaveCount(0);
    },
    openTab: (name) => page.getByRole('tab', { name }).click(),
    goTo: (name) =>
      page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click(),
  };
}
