import AxeBuilder from '@axe-core/playwright';

import type { App } from './app';
import { expect, test } from './fixtures';
import { doubleText, findClipping } from './large-text';
import { EXTREME, TOUR, USUAL } from './tour';

/** Runs `check` at a stop, and keeps a picture of it in the folder named by TOUR_PICTURES, if any. */
const stopFor = (app: App, check) => (name: string, landmark: string | RegExp) =>
  test.step(name, async () => {
    await expect(app.text(landmark).first()).toBeVisible();
    const folder = process.env.TOUR_PICTURES;
    await check(name, (as) => folder && app.page.screenshot({ path: `${folder}/${as}/${name}.png` }));
  });

test.use({ contextOptions: { reducedMotion: 'reduce' }, serviceWorkers: 'block' });

for (const [leg, walk] of Object.entries(TOUR)) {
  test(`axe finds nothing, light or dark: ${leg}`, async ({ app, page }) => {
    const stop = stopFor(app, async (name, picture) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await picture(colorScheme);
        // The legacy mode differs only for frames, and spares a new page for each run.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
      }
    });
    await walk(app, stop, USUAL);
  });
}

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [leg, walk] of Object.entries(TOUR)) {
    test(`nothing clips with double text, a long name and the largest amount: ${leg}`, async ({
      app,
      page,
    }) => {
      const stop = stopFor(app, async (name, picture) => {
        expect.soft(await page.evaluate(findClipping), name).toEqual([]);
        const undo = await page.evaluateHandle(doubleText);
        await picture('large');
        expect.soft(await page.evaluate(findClipping), `${name}, at 200%`).toEqual([]);
        await undo.evaluate((restore) => restore());
      });
      await walk(app, stop, EXTREME);
    });
  }
});
