// Draws the app's icon and splash mark: `npx tsx mobile/assets/draw.ts /path/to/chromium`.
import { chromium } from '@playwright/test';
import { colors } from '../constants/theme';

const SIZE = 1024;

// A handset under three rising bars: calls, and the bids for them.
const MARK = `
  <path d="M333 364 A372 372 0 0 0 660 691" fill="none" stroke="${colors.accent}" stroke-width="92" stroke-linecap="round"/>
  <rect x="288" y="262" width="150" height="190" rx="52" transform="rotate(-12 363 357)" fill="${colors.accent}"/>
  <rect x="572" y="586" width="190" height="150" rx="52" transform="rotate(12 667 661)" fill="${colors.accent}"/>
  <path d="M546 486V430 M630 486V364 M714 486V298" stroke="${colors.white}" stroke-width="52" stroke-linecap="round"/>`;

const PICTURES = {
  'icon.png': { background: colors.navy, scale: 1.25 },
  // Android crops this one to a circle.
  'mark.png': { background: 'transparent', scale: 0.9 },
};

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [file, { background, scale }] of Object.entries(PICTURES)) {
    await page.setContent(`<body style="margin:0;background:${background}">
      <svg width="${SIZE}" height="${SIZE}" style="position:fixed;scale:${scale}">${MARK}</svg>`);
    await page.screenshot({ path: `${__dirname}/${file}`, omitBackground: true });
  }
  await browser.close();
}

void draw();
