import {
  drawDots,
  drawLeaf,
  drawRounded,
  drawShaded,
  drawStroke,
  type Picture,
} from './drawingParts';

const CRUST = '#D08A3C';
const CRUMB = '#FBE7BE';
const LEAF_GREEN = '#4C9A45';

export function drawCroissant(): Picture {
  const half = `
    ${drawRounded('M100 236C62 250 48 296 68 320 84 330 110 314 126 292Z', '#C57A2C')}
    ${drawRounded('M158 176C116 176 84 210 86 248 102 286 128 306 158 298Z', '#D98F38')}`;
  const svg = `<g transform="translate(0 4)">${half}
    <g transform="translate(400 0) scale(-1 1)">${half}</g>
    ${drawRounded('M146 174C170 146 230 146 254 174 262 220 248 270 232 298 214 308 186 308 168 298 152 270 138 220 146 174Z', '#E8A548')}
    ${drawStroke('M174 184Q170 232 184 280M226 184Q230 232 216 280', CRUMB, 4, 0.6)}</g>`;
  return { color: '#E0A040', svg };
}

export function drawLoaf(): Picture {
  const svg = `
    ${drawRounded('M62 286C56 190 128 144 200 144S344 190 338 286C336 322 290 330 200 330S64 322 62 286Z', '#BC7430')}
    ${drawStroke('M118 238Q126 200 158 178M178 246Q186 204 218 176M240 250Q246 216 272 194', CRUMB, 15)}
    ${drawDots(
      [
        [104, 270],
        [150, 276],
        [212, 282],
        [270, 276],
        [298, 244],
        [182, 296],
      ],
      2.5,
      CRUMB,
    )}`;
  return { color: '#B98A55', svg };
}

export function drawBaguette(): Picture {
  const svg = `<g transform="rotate(-38 200 208)">
    ${drawRounded('M70 170H330C388 170 388 246 330 246H70C12 246 12 170 70 170Z', CRUST)}
    ${drawStroke('M76 218l38-24M144 218l38-24M212 218l38-24M280 218l38-24', CRUMB, 13)}</g>`;
  return { color: '#5B8DB8', svg };
}

export function drawCookie(): Picture {
  const svg = `
    ${drawRounded('M200 96C270 92 322 150 318 216 320 284 264 332 198 330 128 332 80 278 82 212 80 146 136 96 200 96Z', '#E0AA62')}
    ${drawStroke('M154 156l10-6M232 144l8 8M196 210l10 4M128 226l4 10M266 218l8-6M172 280l10 2M244 276l6-8', '#4A2A18', 21)}
    ${drawDots(
      [
        [196, 140],
        [164, 212],
        [236, 190],
        [214, 256],
        [282, 180],
        [134, 270],
      ],
      4,
      '#A8702F',
    )}`;
  return { color: '#3F9C9A', svg };
}

export function drawDoughnut(): Picture {
  const svg = `
    <circle cx="200" cy="212" r="78" fill="none" stroke="#DFA458" stroke-width="80"/>
    <circle cx="200" cy="205" r="75" fill="none" stroke="#F27FAA" stroke-width="64"/>
    ${drawDots(
      [
        [140, 280],
        [186, 302],
        [240, 292],
        [280, 256],
      ],
      17,
      '#F27FAA',
    )}
    ${drawStroke('M118 178Q132 136 172 120', '#FFFFFF', 7, 0.45)}
    ${drawStroke('M200 128l14 4M272 190l6 14M128 222l-4 14M220 280l14-6', '#FFFFFF', 7)}
    ${drawStroke('M244 146l12-6M160 266l12 8M150 164l-8 10', '#FFE066', 7)}
    ${drawStroke('M262 240l-4 13M180 146l-12 3M190 290l10-8', '#67D1E8', 7)}`;
  return { color: '#EC6A9C', svg };
}

export function drawMuffin(): Picture {
  const svg = `
    ${drawShaded('M112 212H288L266 322Q264 330 254 330H146Q136 330 134 322Z', '#7C6BC4')}
    ${drawStroke('M142 226l12 98M180 226l4 98M220 226l-4 98M258 226l-12 98', '#FFFFFF', 3, 0.35)}
    ${drawRounded('M108 228C72 218 84 164 116 156 122 112 170 92 204 102 244 90 286 120 286 158 320 168 326 220 290 228 240 242 160 242 108 228Z', '#E3AA5C')}
    ${drawDots(
      [
        [150, 156],
        [206, 132],
        [250, 166],
        [194, 188],
        [128, 200],
        [272, 206],
      ],
      11,
      '#3F3A7A',
    )}`;
  return { color: '#7C6BC4', svg };
}

export function drawApple(): Picture {
  const svg = `
    ${drawStroke('M200 146Q198 108 184 88', '#6B4226', 9)}${drawLeaf(234, 98, 2, LEAF_GREEN)}
    ${drawRounded('M200 142C250 106 312 142 308 212 306 276 262 338 224 329 208 325 192 325 176 329 138 338 94 276 92 212 88 142 150 106 200 142Z', '#DC3B36')}
    ${drawStroke('M122 204Q122 170 150 158', '#FFFFFF', 9, 0.45)}`;
  return { color: '#7DB356', svg };
}

export function drawLemon(): Picture {
  const svg = `${drawLeaf(284, 118, 2.2, LEAF_GREEN)}<g transform="rotate(-22 200 236)">
    ${drawRounded('M86 214C120 122 280 122 314 214 338 222 338 250 314 258 280 350 120 350 86 258 62 250 62 222 86 214Z', '#FAD12E')}
    ${drawStroke('M128 206Q152 174 196 170', '#FFFFFF', 9, 0.55)}</g>
    ${drawDots(
      [
        [236, 268],
        [256, 246],
        [214, 286],
        [262, 272],
      ],
      2.5,
      '#D9A514',
    )}`;
  return { color: '#F2C81D', svg };
}

export function drawAvocado(): Picture {
  const outline =
    'M200 76C252 76 250 142 278 188 316 254 276 330 200 330S84 254 122 188C150 142 148 76 200 76Z';
  const svg = `
    <path d="${outline}" fill="#B5D468" stroke="#2F5A27" stroke-width="12"/>
    <path d="${outline}" fill="#EDF2AE" transform="translate(44 50) scale(0.78)"/>
    ${drawRounded('M200 192C256 194 260 290 200 290S144 194 200 192Z', '#96562B')}`;
  return { color: '#E88A6A', svg };
}
