import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import axeCore from 'axe-core';
import YAML from 'yaml';
import { openGallery } from '../dev/tools/galleryPage.mjs';
import { createContractValidator } from '../test/contract.mjs';

const findContractViolations = createContractValidator(
  YAML.parse(readFileSync('server/api/openapi.yaml', 'utf8')),
);

// Between them these cover both colour schemes, the smallest screen and the largest text.
const VARIANT_NAMES = ['large-text', 'small-dark'];

async function findAccessibilityViolations() {
  const { violations } = await window.axe.run(document, {
    resultTypes: ['violations'],
    // Scrolling by keyboard is a browser's concern; a phone's screen reader scrolls by itself.
    rules: { 'scrollable-region-focusable': { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`);
}

for (const fileName of readdirSync('dev/gallery/states')) {
  for (const variantName of VARIANT_NAMES) {
    test(`every state of ${fileName} is free of problems (${variantName})`, async ({ page }) => {
      test.slow();
      const gallery = await openGallery(page, process.env.PREVIEW_URL, variantName);
      await page.evaluate(axeCore.source);

      const problems = [];
      for (const stateName of await gallery.listStateNames(fileName)) {
        const stateProblems = await gallery.openState(stateName);
        stateProblems.push(...(await page.evaluate(findAccessibilityViolations)));
        const exchanges = await page.evaluate(() => window.gallery.exchanges);
        stateProblems.push(...new Set(exchanges.flatMap(findContractViolations)));
        problems.push(...stateProblems.map(problem => `${stateName}: ${problem}`));
      }

      expect(problems).toEqual([]);
    });
  }
}
