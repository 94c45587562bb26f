import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  // This rule concerns a browser's keyboard focus, which the phone app does not have.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** Resolves to true if fonts and images are loaded, and the page then stays unchanged briefly. */
export const isPageSettled = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const isUnchanged = await new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(false));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      setTimeout(() => {
        observer.disconnect();
        resolve(true);
      }, 150);
    });
    // An image outside the viewport would otherwise never start to load.
    for (const image of document.querySelectorAll('img[loading=lazy]')) image.loading = 'eager';
    return isUnchanged && [...document.images].every((image) => image.complete);
  });

/** Chromium blocks a cross-origin error response to an image request without logging it. */
export const findBrokenImages = (page) =>
  page.evaluate(() =>
    [...document.images]
      .filter((image) => navigator.onLine && image.src.startsWith('http') && !image.naturalWidth)
      .map((image) => image.src),
  );

/** Describes each text and control that crosses the left or right edge of the viewport. */
export const findHorizontalOverflow = (page) =>
  page.evaluate(() => {
    const viewportWidth = document.documentElement.clientWidth;

    const isClippedByDesign = (element) => {
      if (!element) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      return (
        ['auto', 'scroll'].includes(overflowX) ||
        textOverflow === 'ellipsis' ||
        element.matches('[aria-hidden=true], [data-testid=map]') ||
        isClippedByDesign(element.parentElement)
      );
    };

    // react-native-web gives every Text a `dir` attribute.
    return [...document.querySelectorAll('[dir], [role], input, textarea')]
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 0 && (box.left < -1 || box.right > viewportWidth + 1))
      .filter(({ element }) => !isClippedByDesign(element.parentElement))
      .map(({ element, box }) => {
        const label = (element.ariaLabel ?? element.textContent).slice(0, 60);
        return `"${label}" spans x = ${Math.round(box.left)} to ${Math.round(box.right)}`;
      });
  });

export const findAccessibilityViolations = async (page) => {
  // Compiling axe takes longer than running it, so a page loads it once. A script tag would break
  // the Content Security Policy of the public pages.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  if (!hasAxe) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
};
