/**
 * Imitates the phone's text size setting, which a browser does not have. Icons keep their size, and
 * the texts that a phone limits to `MAX_FONT_SCALE.singleLine` stop at that limit.
 *
 * @returns {Promise<() => Promise<void>>} A function that restores the text.
 */
export async function scaleText(page, scale) {
  const animations = await page.evaluateHandle((textScale) => {
    const SINGLE_LINE_MAX_SCALE = 1.1;
    const SINGLE_LINE_SELECTOR = [
      '[data-testid="screen-header"] [role="heading"]',
      '[role="toolbar"]',
      '[role="tablist"]:has(> [aria-label="Dashboard"])',
    ].join();

    const scaledStyles = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('PlusJakartaSans'))
      .map(({ element, style }) => {
        const factor = element.closest(SINGLE_LINE_SELECTOR) ? SINGLE_LINE_MAX_SCALE : textScale;
        const scaleLength = (length) =>
          length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
        const keyframe = {
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        };
        return { element, keyframe };
      });
    // An animation overrides styles without touching the attributes that React owns.
    return scaledStyles.map(({ element, keyframe }) =>
      element.animate(keyframe, { fill: 'forwards' }),
    );
  }, scale);

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
