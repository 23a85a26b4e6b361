import { App } from './app';
import { expect, test } from './fixtures';

const bill = (summary) => `
  <h1>Riverside Water</h1>
  <p>14 Mill Lane, Springfield</p>
  <p style="margin-top: 90px">Water and sewer service</p>
  <p style="margin-top: 90px"><b>${summary}</b></p>`;

const WATER = bill('Amount due 62.15, Due 01/12/2027');

/** Prints a page, and returns its picture as a file to choose. */
async function render(context, html, { css = '', width = 1000, height = 1000, ...options } = {}) {
  const page = await context.newPage();
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<body style="box-sizing: border-box; height: 100vh; margin: 0; padding: 70px; font: 30px sans-serif; ${css}">${html}`,
  );
  const buffer = await page.screenshot(options);
  await page.close();
  const { type = 'png' } = options;
  return { name: `bill.${type}`, mimeType: `image/${type}`, buffer };
}

async function choose(app, file, button = 'Choose from library') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await chooser).setFiles(file);
}

async function startScan(app) {
  await app.onboard();
  await app.tap('Scan bill');
}

const amountIs = (app, text) => expect(app.field('Amount')).toHaveValue(text, { timeout: 60_000 });

/** Returns a way to count the blobs that have an address. */
async function watchBlobs(page) {
  const live = await page.evaluateHandle(() => {
    const addresses = new Set();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const address = createObjectURL(blob);
      addresses.add(address);
      return address;
    };
    URL.revokeObjectURL = (address) => {
      addresses.delete(address);
      revokeObjectURL(address);
    };
    return addresses;
  });
  return () => live.evaluate((addresses) => addresses.size);
}

test('acceptance check 7: offline, a printed bill fills the editor', async ({ app: online, context }) => {
  const file = await render(context, bill('Amount due 62.15, Due 12/04'));
  await online.onboard();
  await online.page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  const page = await context.newPage();
  const app = new App(page);
  const cached = [];
  context.on('response', (it) => it.url().includes('/recognizer/') && cached.push(it.fromServiceWorker()));
  await page.goto('/');
  const blobs = await watchBlobs(page);
  await app.tap('Scan bill');
  await choose(app, file, 'Take a photo');
  await expect(app.button('Read bill')).toBeVisible();
  expect([await blobs(), cached.length]).toEqual([1, 0]);
  await app.tap('Read bill');

  await amountIs(app, '62.15');
  await expect(app.field('Due date')).toHaveValue('2026-12-04');
  await expect(app.field('Biller')).toHaveValue('Riverside Water');
  await expect(app.text('Check this')).toHaveCount(3);
  expect(new Set(cached)).toEqual(new Set([true]));
  expect(await blobs()).toBe(0);
  await expect.poll(() => page.workers()).toEqual([]);

  await app.press(page.getByRole('radio', { name: /Apr 12/ }));
  await app.tap('Save');
  await expect(app.text('Riverside Water added.')).toBeVisible();
});

test('acceptance check 8: a blocked camera is explained', async ({ app, page, context }) => {
  await app.onboard();
  // Whatever is not granted is denied.
  await context.grantPermissions([]);
  await app.tap('Scan bill');
  await expect(page.getByText('Camera access is off.')).toBeVisible();
  await expect(app.button('Choose from library')).toBeVisible();
});

test('only the part that is turned upright and cropped is read', async ({ app, page, context }) => {
  const two = `${WATER}<h2 style="margin-top: 250px">Total amount due $999.99</h2>`;
  const file = await render(context, two, { css: 'rotate: -90deg' });
  await startScan(app);
  await choose(app, file);
  await app.tap('Rotate');

  const edge = (name) => page.getByRole('slider', { name: `${name} edge` });
  const [top, bottom] = [await edge('Top').boundingBox(), await edge('Bottom').boundingBox()];
  await edge('Bottom').hover();
  await page.mouse.down();
  await page.mouse.move(bottom.x, bottom.y + bottom.height / 2 - (bottom.y - top.y) * 0.2, { steps: 4 });
  await page.mouse.up();
  await expect(edge('Bottom')).toHaveAttribute('aria-valuenow', '80');
  await edge('Bottom').press('ArrowUp');
  await edge('Bottom').press('ArrowUp');
  await app.tap('Edges');
  await app.choose('Bottom');
  await app.tap('Move in');
  await app.tap('Move in');
  await expect(edge('Bottom')).toHaveAttribute('aria-valuenow', '60');

  await app.tap('Read bill');
  await amountIs(app, '62.15');
  await expect(app.text('999.99')).toHaveCount(0);
});

test('a photo that a camera marked as turned is read upright', async ({ app, context }) => {
  const { buffer, ...file } = await render(context, WATER, { css: 'rotate: -90deg', type: 'jpeg' });
  // An Exif segment with one tag: orientation 6, "turn a quarter clockwise".
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  await startScan(app);
  await choose(app, { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]) });
  await app.tap('Read bill');
  await amountIs(app, '62.15');
});

test('a reading can be cancelled and run again, on a transparent picture', async ({ app, page, context }) => {
  const file = await render(context, WATER, { omitBackground: true });
  await startScan(app);
  await choose(app, file);
  const worker = page.waitForEvent('worker');
  // In the page, so that the reading cannot finish first.
  await page.evaluate(() => {
    const Original = Worker;
    window.Worker = function (address) {
      window.Worker = Original;
      setTimeout(() =>
        [...document.querySelectorAll('button')].find((it) => it.textContent === 'Cancel').click(),
      );
      return new Original(address);
    };
  });
  await app.tap('Read bill');
  await worker;
  await expect.poll(() => page.workers()).toEqual([]);
  await app.tap('Read bill');
  await amountIs(app, '62.15');
});

test('a blank picture leads to empty fields', async ({ app, context }) => {
  await startScan(app);
  await choose(app, await render(context, ''));
  await app.tap('Read bill');
  await expect(app.text("Couldn't read this bill — enter details")).toBeVisible({ timeout: 60_000 });
  for (const label of ['Biller', 'Amount', 'Due date']) await expect(app.field(label)).toHaveValue('');
});

test('a file that is no picture, or far too large, is refused', async ({ app }) => {
  const huge = '<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>';
  await startScan(app);
  for (const [name, mimeType, contents, message] of [
    ['bill.pdf', 'application/pdf', '%PDF-1.7', 'not a picture'],
    ['bill.svg', 'image/svg+xml', huge, 'too large'],
    ['bill.jpg', 'image/jpeg', 'Plain text', 'not a picture'],
  ]) {
    await choose(app, { name, mimeType, buffer: Buffer.from(contents) });
    await expect(app.text(message)).toBeVisible();
  }
});

test('a pasted e-mail updates a known bill', async ({ app }) => {
  await app.onboard();
  await app.addBill('Water', '40', '2027-01-09');
  await app.tap('Scan bill');
  await app.tap('Paste text');
  await app.field('Text of the bill').fill('Riverside Water\n\nAmount due: $62.15\nDue 01/12/2027');
  // The second half must not reach Save.
  await app.button('Read bill').dblclick({ delay: 100 });
  await app.tap('Update Water');
  await expect(app.figure).toHaveText('$387.85');
});
