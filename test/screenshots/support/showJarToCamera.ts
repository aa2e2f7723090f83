import type { Page } from '@playwright/test';

const JAR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280">
  <rect width="960" height="1280" fill="#8a9a8b"/>
  <rect y="650" width="960" height="630" fill="#a9805a"/>
  <g transform="translate(0 -70)"><ellipse cx="490" cy="770" rx="150" ry="22" fill="#000" opacity=".25"/>
  <rect x="360" y="480" width="240" height="295" rx="48" fill="#e09a1b"/>
  <rect x="378" y="432" width="204" height="58" rx="14" fill="#3b2f22"/>
  <rect x="360" y="570" width="240" height="130" fill="#fdf6e3"/>
  <path d="M480 592l38 22v43l-38 22-38-22v-43z" fill="#e09a1b"/>
  <rect x="380" y="510" width="14" height="44" rx="7" fill="#fff" opacity=".45"/></g>
</svg>`;

/** Replaces Chromium's test pattern with a drawing of a product. Call it before the app loads. */
export async function showJarToCamera(page: Page) {
  await page.addInitScript(
    (imageUri) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: imageUri });
        await image.decode();
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 200);
        return canvas.captureStream();
      };
    },
    `data:image/svg+xml,${encodeURIComponent(JAR_SVG)}`,
  );
}
