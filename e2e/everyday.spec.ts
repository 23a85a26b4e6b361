import { expect, test } from './fixtures';

test('a double tap pays one bill, once', async ({ app, page }) => {
  await app.onboard();
  await app.addBill('Phone', '40', '2027-01-09');
  await app.addBill('Water', '10', '2027-01-10');
  const { x, y } = await app.button('Mark paid: Phone, Jan 9').boundingBox();
  await page.clock.pauseAt(new Date('2027-01-06T13:00:00-05:00'));
  await page.mouse.click(x + 20, y + 20);
  await expect(app.text('Balance $460.00')).toBeVisible();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await page.reload();
  await expect(app.text('Balance $460.00')).toBeVisible();
});

test('payday asks whether the pay came, and its undo takes it back', async ({ app }) => {
  await app.onboard();
  await app.reopenOn('2027-01-16');
  await expect(app.text('Once it is in, safe to spend is $1,450.00.')).toBeVisible();
  await expect(app.figure).toHaveText('$450.00');
  await app.tap('Yes, it arrived');
  await expect(app.figure).toHaveText('$1,450.00');
  await expect(app.text('14 days to payday')).toBeVisible();

  await app.tab('Settings');
  await app.tap(/^Paydays/);
  await app.tapAfterPause('Undo: Pay, due Jan 16');
  await app.tap('Mark received: Pay, Jan 16');
  await app.field('Amount received').fill('900');
  await app.tap('Mark received');
  await app.tap('Back');
  await app.tab('Home');
  await expect(app.figure).toHaveText('$1,350.00');
});

test('a check-in settles what is in the balance and takes off what is not', async ({ app, page }) => {
  await app.onboard();
  await app.addBill('Phone', '40', '2027-01-08');
  await app.addBill('Water', '10', '2027-01-12');
  await app.reopenOn('2027-01-09');
  await app.tap('Mark paid: Water, Jan 12');
  await app.tap('Update balance');
  await app.field('What does your bank say now?').fill('460');
  await page.getByRole('checkbox', { name: 'Phone' }).click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await app.tap('Save');
  await expect(app.text('Balance $450.00')).toBeVisible();
  await expect(app.figure).toHaveText('$400.00');
});

test('the look-ahead can be held back, and the sum shows it', async ({ app, page }) => {
  await app.onboard();
  await app.addBill('Rent', '1200', '2027-01-17');
  await expect(app.text('Only $250 is free: Rent on Jan 17 needs the rest.')).toBeVisible();
  await app.tap('Always hold this back');
  await expect(app.figure).toHaveText('$250.00');
  await app.figure.click();
  await expect(page.getByTestId('sum-line')).toHaveText(['$500.00', '−$50.00', '−$200.00']);
  await page.keyboard.press('Escape');
  await expect(app.sheet).toHaveCount(0);
});

test('a swipe deletes a bill, and undo brings it back', async ({ app, page }) => {
  await app.onboard();
  await app.addBill('Phone', '40', '2027-01-09');
  await app.tab('Bills');
  const { x, y, width } = await app.button(/Phone In 3 days/).boundingBox();
  await page.mouse.move(x + width - 10, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 25, { steps: 12 });
  await page.mouse.up();
  await expect(app.text('Phone deleted.')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/Phone In 3 days/)).toBeVisible();
  await app.tab('Home');
  await expect(app.figure).toHaveText('$410.00');
});

test('bad input is named beside its field, and leaving asks first', async ({ app }) => {
  await app.onboard();
  await app.tap('Add bill');
  await app.field('Amount').fill('−100.00');
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.text('Enter an amount above zero.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Amount')).toHaveValue('−100.00');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.figure).toBeVisible();
});

test('a bill with a past date asks whether it is paid', async ({ app }) => {
  await app.onboard();
  await app.tap('Add bill');
  await app.field('Biller').fill('Rent');
  await app.field('Amount').fill('300');
  await app.field('Due date').fill('2027-01-01');
  await app.tap('Save');
  await app.tap('No, still owed');
  await expect(app.figure).toHaveText('$150.00');
  await app.tap('Mark paid: Rent, Jan 1');
  await app.tap('Yes, it was included');
  await expect(app.figure).toHaveText('$450.00');
});

test('touching the chart reads a day', async ({ app, page }) => {
  await app.onboard();
  await app.tab('Forecast');
  const chart = page.getByRole('img', { name: /Balance chart/ });
  await chart.tap({ position: { x: (await chart.boundingBox()).width - 4, y: 80 } });
  await expect(page.getByTestId('chart-reading')).toContainText(/Sat, Jan 16.*\$1,500.00/);
});

test('the countdown moves at midnight with Home open', async ({ app, page }) => {
  await app.onboard();
  await page.clock.fastForward('12:00:01');
  await expect(app.text('9 days to payday')).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });
  test('14,99 is fourteen euros and 99 cents', async ({ app }) => {
    await app.onboard({ balance: '1.234,50 €', buffer: '0' });
    await app.addBill('Handy', '14,99', '2027-01-09');
    await expect(app.figure).toHaveText('1.219,51 €');
    await expect(app.button('Mark paid: Handy, 9 Jan')).toBeVisible();
  });
});

test.describe('in Bogotá', () => {
  test.use({ timezoneId: 'America/Bogota' });
  test('the default date at 19:30 is still today', async ({ app, page }) => {
    await page.clock.setSystemTime(new Date('2027-01-06T19:30:00-05:00'));
    await app.onboard();
    await app.tap('What-if');
    await expect(app.field('Date')).toHaveValue('2027-01-06');
  });
});
