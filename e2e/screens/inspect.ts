import { expect, type Page } from '@playwright/test';

/** Follows a link as the browser's Forward button does, which spares loading the app again. */
export async function follow(page: Page, link: string) {
  await page.evaluate(async (path) => {
    history.pushState(null, '', `/app/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  }, link);
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
}

/** The words of the screen that is showing, with those that only a screen reader says. */
export const wordsOn = (page: Page) =>
  page.evaluate(() =>
    [
      document.body.innerText,
      ...Array.from(
        document.querySelectorAll('[aria-label], [placeholder]'),
        (element) => element.ariaLabel ?? element.getAttribute('placeholder'),
      ),
    ].join('\n'),
  );

/** Text and controls that cross the window's side or leave their button, outside any sideways scroller. */
export const overflowsOn = (page: Page) =>
  page.evaluate(() => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement));
    return Array.from(document.querySelectorAll('[dir], input, textarea, [tabindex="0"]'))
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        if (width === 0) return false;
        const control = element.parentElement?.closest('button')?.getBoundingClientRect();
        if (control && (left < control.left - 1 || right > control.right + 1)) return true;
        return (left < -1 || right > innerWidth + 1) && !scrolls(element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
