import type { Locator, Page } from '@playwright/test';
import { controlsOf } from './controls';

export interface Feed {
  rows: Locator;
  groups: Locator;
  totals: Locator;
  /** Scrolls by this many pixels, and gives the new offset. */
  scrollBy(px: number): Promise<number>;
  groupBy(label: string): Promise<void>;
}

export function feedOf(page: Page): Feed {
  const { press, finish } = controlsOf(page);
  return {
    rows: page.getByTestId('call').filter({ visible: true }),
    groups: page.getByTestId('group').filter({ visible: true }),
    totals: page.getByTestId('totals'),
    scrollBy: (px) => page.getByTestId('feed').evaluate(scrollList, px),
    async groupBy(label) {
      await press('Grouping');
      await page.getByLabel('Group by').selectOption({ label });
      await finish('Show calls');
    },
  };
}

function scrollList(list: Element, px: number): number {
  const scroller = [list, ...list.querySelectorAll('div')].find(
    (part) => getComputedStyle(part).overflowY === 'auto',
  );
  return scroller ? (scroller.scrollTop += px) : 0;
}

/** The paths of the page's requests for calls, from now on. */
export function watchRequests(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/calls')) paths.push(pathname);
  });
  return paths;
}

/** A different Austin number for each index. */
export const callerNumber = (index: number): string => `+1512${2_000_000 + index}`;
