import { expect, test } from './fixtures';

test('a changed figure is announced, also away from Home', async ({ app, page }) => {
  const news = page.getByTestId('figure-news').and(page.locator('[aria-live=polite]'));
  await app.onboard();
  await expect(news).toHaveText('');
  await app.tab('Bills');
  await app.addBill('Phone', '40', '2027-01-09');
  await expect(news).toHaveText('Safe to spend is now $410.00.');
});
