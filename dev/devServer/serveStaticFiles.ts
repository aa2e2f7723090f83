import path from 'node:path';

import express, { Router } from 'express';

import { ROOT_DIRECTORY } from '../stack/paths';

export const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));

/** Serves the styles, scripts, logo and fonts of the sign-in page and the dev page. */
export function serveStaticFiles(): Router {
  return Router()
    .use('/static', express.static(PUBLIC_DIRECTORY))
    .use('/assets', express.static(path.join(ROOT_DIRECTORY, 'assets')))
    .use('/fonts', express.static(FONT_DIRECTORY));
}
