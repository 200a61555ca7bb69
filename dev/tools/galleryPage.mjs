// Drives the state gallery in a Playwright page, for the screenshots and the gallery test.
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  dark: { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  small: { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  'large-text': { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  tall: {
    ...LARGE_PHONE,
    viewport: { width: 390, height: 1700 },
    colorScheme: 'light',
    fontScale: 1,
  },
};

// Deprecation notices that react-native-web prints for the libraries' own code.
const LIBRARY_WARNING_PATTERN = /is deprecated|are deprecated|useNativeDriver|Reduced motion/;

function findOverflowingText() {
  const isInHorizontalScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('#root [dir], [role=dialog] [dir], input')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
    })
    .map(element => `Horizontal overflow: "${element.textContent.slice(0, 40)}"`);
}

/**
 * Opens the gallery in a variant. `openState` resolves to the state's problems: console errors,
 * exceptions and horizontal overflow.
 */
export async function openGallery(page, previewUrl, variantName) {
  const { viewport, insets, colorScheme, fontScale } = VARIANTS[variantName];
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !LIBRARY_WARNING_PATTERN.test(message.text())) {
      problems.push(message.text().slice(0, 600));
    }
  });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await page.goto(`${previewUrl}/gallery.html?fontScale=${fontScale}`);

  return {
    listStateNames: fileName =>
      page.evaluate(name => window.gallery.listStateNames(name), fileName),
    async openState(stateName) {
      await page
        .evaluate(name => window.gallery.openState(name), stateName)
        .catch(error => problems.push(error.message));
      problems.push(...(await page.evaluate(findOverflowingText)));
      return [...new Set(problems.splice(0))];
    },
  };
}
