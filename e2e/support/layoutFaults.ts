/** Controls that are too small for a thumb, and text that sticks out of the window sideways. Runs in the page. */
export function layoutFaults() {
  const scope = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = (element: Element | null) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const name = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;
  const small = [
    ...scope.querySelectorAll(
      'button, input, select, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]',
    ),
  ]
    .filter(isShown)
    .filter(
      (element) =>
        Math.min(element.getBoundingClientRect().width, element.getBoundingClientRect().height) < 43.5,
    );
  const cut = [...scope.querySelectorAll('div[dir]')]
    .filter((element) => isShown(element) && !scrollsSideways(element))
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth + 1 || element.getBoundingClientRect().left < -1,
    );
  return [
    ...small.map((element) => `small: ${name(element)}`),
    ...cut.map((element) => `cut off: ${name(element)}`),
  ];
}
