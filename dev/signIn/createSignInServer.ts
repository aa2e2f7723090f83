import express, { type Express, type Request } from 'express';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
} from 'oauth2-mock-server';

import { prepareAccount, TEST_ACCOUNTS, type TestAccount } from '../accounts/testAccounts';
import { serveStaticFiles } from '../devServer/serveStaticFiles';
import type { Stack } from '../stack/addresses';
import { renderSignInPage } from './renderSignInPage';

function findChosenAccount(request: Request): TestAccount | undefined {
  return TEST_ACCOUNTS.find(({ subject }) => subject === request.query.account);
}

/** An OpenID Connect provider: oauth2-mock-server, behind a page that asks for the account. */
export async function createSignInServer(stack: Stack): Promise<Express> {
  const issuer = new OAuth2Issuer();
  issuer.url = stack.urls.signIn;
  await issuer.keys.generate('RS256');

  const accountsByCode = new Map<string | null, TestAccount | undefined>();
  const provider = new OAuth2Service(issuer);
  provider.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: Request) => {
    accountsByCode.set(url.searchParams.get('code'), findChosenAccount(request));
  });
  provider.on('beforeTokenSigning', ({ payload }: MutableToken, request: Request) => {
    const account = accountsByCode.get(request.body.code);
    if (!account) return;
    const { subject, name, email } = account;
    Object.assign(payload, { sub: subject, name, email, email_verified: true });
  });

  const app = express();
  app.use(serveStaticFiles());
  app.get('/', (_request, response) => response.redirect(stack.urls.app));
  app.get('/authorize', async (request, response, next) => {
    const account = findChosenAccount(request);
    if (account) {
      await prepareAccount(account);
      next();
    } else {
      response.send(renderSignInPage(new URL(request.url, stack.urls.signIn).searchParams));
    }
  });
  app.use(provider.requestHandler);
  return app;
}
