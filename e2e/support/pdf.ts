import { expect, type Locator } from '@playwright/test';

/** Presses a button that must open a window on a PDF. Headless Chromium cannot show one itself. */
export async function expectOpensPdf(button: Locator): Promise<void> {
  const page = button.page();
  const [response] = await Promise.all([
    page.context().waitForEvent('response', (seen) => seen.url().includes('/files/invoices/')),
    button.click(),
  ]);
  expect(response.status()).toBe(200);
  expect(response.headers()['content-type']).toBe('application/pdf');
  await page.bringToFront();
}
