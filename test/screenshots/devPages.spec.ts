import { currentStack } from '../../dev/stack/currentStack';
import { test } from './support/fixtures';

test('local sign-in page', async ({ page, capture }) => {
  await page.goto(`${currentStack.urls.signIn}/authorize`);
  await capture('sign-in');
});

test('dev page', { tag: '@not-small' }, async ({ page, capture }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(currentStack.urls.devServer);
  await page.getByRole('radio', { checked: true }).waitFor();
  await capture('dev-page');
});
