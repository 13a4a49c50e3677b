/** Runs in the page. Returns the text or label of everything that leaves the screen or its control. */
export function findOverflows() {
  const CONTROL_SELECTOR =
    'button, input, textarea, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
  const TOLERANCE_PIXELS = 1.5;
  const root =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.querySelector('#root');
  const screenBounds = { left: 0, right: innerWidth };

  function canScrollIntoView(element: Element | null) {
    if (!element) return false;
    const isPannable =
      element.matches('[data-testid="map"]') || getComputedStyle(element).overflowX === 'auto';
    return isPannable || canScrollIntoView(element.parentElement);
  }

  function isOutside(element: Element, bounds: { left: number; right: number }) {
    const { left, right } = element.getBoundingClientRect();
    return left < bounds.left - TOLERANCE_PIXELS || right > bounds.right + TOLERANCE_PIXELS;
  }

  function isOverflowing(element: Element) {
    const control = element.closest(CONTROL_SELECTOR);
    if (control && isOutside(element, control.getBoundingClientRect())) return true;
    return isOutside(element, screenBounds) && !canScrollIntoView(element.parentElement);
  }

  return [...root.querySelectorAll(`${CONTROL_SELECTOR}, [dir="auto"]`)]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        isOverflowing(element),
    )
    .map((element) => element.textContent || element.getAttribute('aria-label'));
}
