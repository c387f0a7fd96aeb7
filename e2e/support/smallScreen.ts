import { expect, type Page } from '@playwright/test';
import { PHONE, SMALL_PHONE } from './sizes';

/** Text or a control that runs off the screen, unless a sideways scroller can bring it back. */
function findClipped(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, button, [role=switch]')]
    .filter((element) => element.checkVisibility() && !scrollsSideways(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent ?? '');
}

export async function expectNothingClipped(page: Page): Promise<void> {
  const original = page.viewportSize() ?? PHONE;
  await page.setViewportSize(SMALL_PHONE);
  await expect.poll(() => page.evaluate(findClipped)).toEqual([]);
  await page.setViewportSize(original);
}
