import { expect, getButton, getTab, pressButtons, test } from './support/fixtures';

test('missing configuration', async ({ page, capture }) => {
  await page.goto('/?state=unconfigured');
  await expect(page.getByText("Snaptill isn't set up")).toBeVisible();
  await capture('unconfigured');
});

test('no billing', async ({ page, signIn, capture }) => {
  await signIn('empty');
  await page.goto('/?state=no-billing');
  await getTab(page, 'Profile').click();
  await pressButtons(page, 'Buy snaps');
  await capture('no-billing');
});

test('render error', async ({ page, signIn, capture }) => {
  await signIn('demo');
  await page.goto('/?state=crash');
  await expect(getButton(page, 'Reopen Snaptill')).toBeVisible();
  await capture('crash');
  // The page fixture fails a test that ends on this screen.
  await page.goto('/');
});
