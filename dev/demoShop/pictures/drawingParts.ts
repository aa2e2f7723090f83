/** Shared parts of the demo pictures. Each is SVG on a 400 × 400 canvas whose floor is at y = 330. */

export interface Picture {
  /** The colour that tints the background. */
  color: string;
  svg: string;
}

export const CREAM = '#FFFBF0';

/** Draws the outline `path` in `color`, lit from the left as a cylinder is. */
export function drawShaded(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#cylinder)"/>`;
}

/** Draws the outline `path` in `color`, lit from the upper left as a sphere is. */
export function drawRounded(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#sphere)"/>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

/** Draws `text` centred on the canvas, at the largest size up to 26 that fits in `width`. */
export function drawLabel(text: string, y: number, width: number, color: string): string {
  const fontSize = Math.min(26, width / (text.length * 0.78));
  return `<text x="200" y="${y + fontSize * 0.36}" text-anchor="middle" font-family="Inter"
    font-weight="800" font-size="${fontSize}" letter-spacing="0.5" fill="${color}">${text}</text>`;
}

export function drawLeaf(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M-14 12C-18-8-2-18 16-16 18 2 6 18-14 12Z"/>`;
}

export function drawDots(centers: [number, number][], radius: number, color: string): string {
  return centers
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`)
    .join('');
}
