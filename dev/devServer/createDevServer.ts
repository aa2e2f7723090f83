import express, { type Express } from 'express';

import { getDemoPhotoPath } from '../demoShop/buildDemoCatalog';
import { DEMO_PRODUCTS } from '../demoShop/demoProducts';
import { renderPicture } from '../demoShop/pictures/renderPicture';
import { currentStack } from '../stack/currentStack';
import { createDevPageApi } from './createDevPageApi';
import { PUBLIC_DIRECTORY, serveStaticFiles } from './serveStaticFiles';

/** Serves the dev page and the demo shop's pictures. */
export function createDevServer(): Express {
  const app = express();
  app.use(serveStaticFiles());
  app.use('/api', createDevPageApi());
  app.get('/', (_request, response) =>
    response.sendFile('devPage.html', { root: PUBLIC_DIRECTORY }),
  );
  app.get('/app', (_request, response) => response.redirect(currentStack.urls.app));

  for (const product of DEMO_PRODUCTS) {
    let png: Buffer | undefined;
    app.get(`/pictures/${getDemoPhotoPath(product)}`, (_request, response) => {
      png ??= renderPicture(product.picture);
      response.type('png').set('Cache-Control', 'max-age=3600').send(png);
    });
  }
  return app;
}
