import { test as baseTest, expect } from '@playwright/test';
import { MailDev } from 'maildev';
import { probePort } from '../../dev/tools/ports.mjs';
import { startApiServer } from './apiServer.mjs';

export { expect };

export const DAY_MS = 24 * 3600 * 1000;

function createServerControls(url) {
  /** Sends a JSON request, as `runner` if given, and returns the body of a successful response. */
  async function sendRequest(method, path, { body, runner } = {}) {
    const authorization = runner ? { Authorization: `Bearer ${runner.accessToken}` } : {};
    const response = await fetch(`${url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...authorization },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    url,
    sendRequest,
    /**
     * Creates a verified runner in Lisbon and returns their tokens, `email` and `password`.
     * @param {{email?: string, displayName?: string, isOnboarded?: boolean, isPremium?: boolean}} [body]
     */
    createRunner: (body = {}) => sendRequest('POST', '/dev/runners', { body }),
    getNowMs: async () => Date.parse((await sendRequest('GET', '/dev/clock')).now),
    advanceClock: durationMs => sendRequest('POST', '/dev/clock/advance', { body: { durationMs } }),
    runJobs: () => sendRequest('POST', '/dev/jobs/run'),
  };
}

export const test = baseTest.extend({
  /** One local SMTP inbox for each worker. `readCode` waits for the latest mail to an address. */
  inbox: [
    // Playwright reads a fixture's dependencies from this pattern, so it must exist even when empty.
    async ({}, provide) => {
      const [smtp, web] = [await probePort(), await probePort()];
      const mailDev = new MailDev({ smtp, web, ip: '127.0.0.1', webIp: '127.0.0.1', silent: true });
      await mailDev.start();

      async function findCode(address) {
        const mails = await (await fetch(`http://127.0.0.1:${web}/api/email`)).json();
        return mails.findLast(mail => mail.to[0].address === address)?.text.match(/\b\d{6}\b/)?.[0];
      }
      await provide({
        smtpPort: smtp,
        async readCode(address) {
          await expect.poll(() => findCode(address)).toBeDefined();
          return findCode(address);
        },
      });
      await mailDev.stop();
    },
    { scope: 'worker' },
  ],

  /** This test's own Go server and database, so that it may move the clock. */
  async server({ inbox }, provide) {
    const apiServer = await startApiServer(inbox.smtpPort);
    await provide(createServerControls(apiServer.url));
    await apiServer.stop();
  },

  /**
   * Opens the app on a new phone, signed in as `runner` if given, at the server's time. The page's
   * `window.standIns` controls the phone, and reloading it is a restart. An uncaught exception or
   * a crash report fails the test.
   */
  async openPhone({ browser, server }, provide) {
    const pages = [];
    const exceptions = [];
    await provide(async runner => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', error => exceptions.push(error.stack));
      const clockOffsetMs = (await server.getNowMs()) - Date.now();
      await page.addInitScript(
        settings => {
          window.previewSettings = settings;
        },
        { apiUrl: server.url, clockOffsetMs, tokens: runner },
      );
      await page.goto(`${process.env.PREVIEW_URL}/phone.html`);
      return page;
    });
    for (const page of pages) {
      exceptions.push(
        ...(await page.evaluate(() => window.standIns.crashReports.errors.map(String))),
      );
      await page.context().close();
    }
    expect(exceptions).toEqual([]);
  },
});
