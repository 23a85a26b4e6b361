import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from './fixtures';

test('the page cannot reach another origin', async ({ browser, origin }) => {
  const reached = [];
  const other = createServer((request, response) => {
    reached.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(other, 'listening');
  const address = `http://127.0.0.1:${other.address().port}`;

  // A context of its own, as the shared one fails a test on any refused request.
  const page = await browser.newPage();
  await page.goto(origin);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await page.evaluate((to) => {
    window.refused = new Set();
    document.addEventListener('securitypolicyviolation', (event) =>
      window.refused.add(event.effectiveDirective),
    );
    const add = (tag, values) =>
      document.body.appendChild(Object.assign(document.createElement(tag), values));
    fetch(`${to}/fetch`, { mode: 'no-cors' }).catch(() => undefined);
    add('img', { src: `${to}/image` });
    add('script', { src: `${to}/script` });
    add('link', { rel: 'stylesheet', href: `${to}/style` });
    add('iframe', { src: `${to}/frame` });
    add('form', { action: `${to}/form` }).submit();
  }, address);
  await expect
    .poll(() => page.evaluate(() => [...window.refused].sort()))
    .toEqual(['connect-src', 'form-action', 'frame-src', 'img-src', 'script-src-elem', 'style-src-elem']);
  expect(reached).toEqual([]);

  // The server does answer, to a page without the policy.
  await page.goto(`${address}/direct`);
  expect(reached).toContain('/direct');
  await page.close();
  other.close();
});
