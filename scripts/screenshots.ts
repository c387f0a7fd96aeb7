import { chromium, type Page } from '@playwright/test';
import { DESKTOP, PHONE } from '../e2e/support/sizes';
import { packagePath } from '../server/src/packagePath';
import { HOUR_MS } from '../server/src/platform/localTime';
import { requireProgram } from '../server/src/testing/programs';
import { Server } from '../server/src/testing/system/server';

// Makes the README's pictures from the running stand-in.

const SETTLE_MS = 1500;
const AFTERNOON_UTC = 19;
const GAP = 12;

async function picture(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function phoneScreens(page: Page, url: string): Promise<Buffer[]> {
  await page.getByText('Qualifies in').first().waitFor();
  const calls = await picture(page);
  await page
    .getByTestId('call')
    .filter({ hasText: /Insurance.*Qualified/s })
    .first()
    .click();
  const call = await picture(page);
  await page.goto(`${url}/console/campaigns`);
  const campaigns = await picture(page);
  await page.getByText('Auto Insurance').filter({ visible: true }).first().click();
  const campaign = await picture(page);
  await page.getByRole('button', { name: 'Edit bid' }).last().click();
  return [calls, campaigns, campaign, await picture(page), call];
}

const clockOffsetMs = (AFTERNOON_UTC - new Date().getUTCHours()) * HOUR_MS;
const server = await new Server({ command: 'demo', clockOffsetMs }).start();
const browser = await chromium.launch({ executablePath: requireProgram('chromium') });
try {
  const page = await browser.newPage({ viewport: PHONE });
  await page.clock.setSystemTime(Date.now() + clockOffsetMs);
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Buyer' }).click();
  const screens = await phoneScreens(page, server.url);

  await page.setViewportSize(DESKTOP);
  await page.goto(`${server.url}/console/calls`);
  await picture(page);
  await page.screenshot({ path: packagePath('docs/images/desktop.png') });

  const strip = await browser.newPage({
    viewport: { width: screens.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
  });
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const style = `margin: ${GAP}px; display: flex; gap: ${GAP}px; background: #4b5563`;
  await strip.setContent(`<body style="${style}">${images.join('')}</body>`);
  await strip.screenshot({ path: packagePath('docs/images/phone.png') });
} finally {
  await browser.close();
  await server.remove();
}
