import type { Page } from '@playwright/test';

import { findUid } from '../../../dev/accounts/createAccount';
import { EMPTY_ACCOUNT } from '../../../dev/accounts/testAccounts';
import { getAdminAuth } from '../../support/emulator';
import { getButton, getTab } from './fixtures';

/** Signs in through the OIDC flow to a newly created "Empty account", and returns its uid. */
export async function signInThroughPage(page: Page): Promise<string> {
  const previousUid = await findUid(EMPTY_ACCOUNT);
  if (previousUid) await getAdminAuth().deleteUser(previousUid);

  await page.goto('/');
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Continue').click();
  await (await popup).getByRole('link', { name: EMPTY_ACCOUNT.name }).click();
  await getTab(page, 'Inventory').waitFor();
  return (await findUid(EMPTY_ACCOUNT))!;
}
