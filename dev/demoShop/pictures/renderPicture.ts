import { Resvg } from '@resvg/resvg-js';

import type { Picture } from './drawingParts';

const WIDTH_PIXELS = 800;
const FONT_PATH = require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');

const DEFINITIONS = `
  <linearGradient id="cylinder">
    <stop stop-color="#000" stop-opacity="0.1"/>
    <stop offset="0.08" stop-color="#000" stop-opacity="0"/>
    <stop offset="0.1" stop-color="#FFF" stop-opacity="0"/>
    <stop offset="0.22" stop-color="#FFF" stop-opacity="0.22"/>
    <stop offset="0.5" stop-color="#FFF" stop-opacity="0"/>
    <stop offset="0.55" stop-color="#000" stop-opacity="0"/>
    <stop offset="1" stop-color="#000" stop-opacity="0.2"/>
  </linearGradient>
  <radialGradient id="sphere" cx="0.36" cy="0.28" r="0.82">
    <stop stop-color="#FFF" stop-opacity="0.3"/>
    <stop offset="0.45" stop-color="#FFF" stop-opacity="0"/>
    <stop offset="0.5" stop-color="#4A1D00" stop-opacity="0"/>
    <stop offset="1" stop-color="#4A1D00" stop-opacity="0.32"/>
  </radialGradient>
  <radialGradient id="light" cy="0.42" r="0.7">
    <stop stop-color="#FFF" stop-opacity="0.88"/>
    <stop offset="1" stop-color="#FFF" stop-opacity="0.64"/>
  </radialGradient>
  <radialGradient id="shadow">
    <stop stop-color="#000" stop-opacity="0.3"/>
    <stop offset="1" stop-color="#000" stop-opacity="0"/>
  </radialGradient>`;

/** Returns `picture` on a tinted backdrop, as a square PNG. */
export function renderPicture({ color, svg }: Picture): Buffer {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
    <defs>${DEFINITIONS}</defs>
    <rect width="400" height="400" fill="${color}"/>
    <rect width="400" height="400" fill="url(#light)"/>
    <rect y="300" width="400" height="100" fill="${color}" opacity="0.12"/>
    <ellipse cx="204" cy="331" rx="128" ry="16" fill="url(#shadow)"/>
    ${svg}
  </svg>`;
  const renderer = new Resvg(scene, {
    fitTo: { mode: 'width', value: WIDTH_PIXELS },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
  return renderer.render().asPng();
}
