/**
 * One state of one screen. Each file in `states/` exports `states`, and may export
 * `defaultRecords`, which every state of every file starts from.
 * @typedef {object} GalleryState
 * @property {string} name
 * @property {string} screen The route's name.
 * @property {object} [params]
 * @property {import('../api/memoryApi').ApiRecords} [records]
 * @property {object} [user]
 * @property {boolean} [isSignedOut]
 * @property {(services: object) => unknown} [prepare] Runs before the app starts.
 * @property {(tools: object) => Promise<void>} [play] Acts on the open screen with the tools
 *   below, and with `api`, `services` and `store`.
 */

const CONTROL_SELECTOR =
  'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
const SEARCH_TIMEOUT_MS = 20000;
const IDLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 120;

const waitForFrame = () => new Promise(requestAnimationFrame);

/** Waits until the document has stopped changing, or for MAX_FRAME_COUNT frames if it never does. */
async function waitForIdle() {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MAX_FRAME_COUNT && idleFrameCount < IDLE_FRAME_COUNT; frame += 1) {
    await waitForFrame();
    idleFrameCount += 1;
  }
  observer.disconnect();
}

// The last match is on the topmost screen or sheet.
async function findElement(selector, name) {
  const deadlineMs = performance.now() + SEARCH_TIMEOUT_MS;
  const getName = element => element.getAttribute('aria-label') ?? element.textContent;
  while (performance.now() < deadlineMs) {
    const candidates = [...document.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && getName(element).startsWith(name),
    );
    const element = candidates.findLast(each => getName(each) === name) ?? candidates.at(-1);
    if (element) {
      return element;
    }
    await waitForFrame();
  }
  throw new Error(`No visible element's name starts with "${name}".`);
}

export function createPlayTools() {
  return {
    waitForIdle,
    /** Presses the control whose label or text starts with `name`. */
    async pressControl(name) {
      (await findElement(CONTROL_SELECTOR, name)).click();
      await waitForIdle();
    },
    async fillField(label, text) {
      const field = await findElement('input, textarea', label);
      // React ignores a value that is set through the element's own, instrumented, setter.
      Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
      field.dispatchEvent(new Event('input', { bubbles: true }));
      await waitForIdle();
    },
    /** Waits for text that starts with `text`, and scrolls it to the top. */
    async scrollToText(text) {
      (await findElement('[dir]', text)).scrollIntoView({ block: 'start' });
    },
  };
}
