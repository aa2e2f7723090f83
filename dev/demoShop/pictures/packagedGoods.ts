import {
  CREAM,
  drawDots,
  drawLabel,
  drawLeaf,
  drawShaded,
  drawStroke,
  type Picture,
} from './drawingParts';

export function drawPaperCup(color: string, label: string): Picture {
  const svg = `
    ${drawShaded('M126 118H274L253 320Q252 330 240 330H160Q148 330 147 320Z', '#FFFFFF')}
    ${drawShaded('M129 176H271L261 278H139Z', color)}
    ${drawShaded('M138 76H262L272 104H128Z', '#3F3A38')}
    <rect x="114" y="100" width="172" height="22" rx="9" fill="#2B2725"/>
    ${drawLeaf(200, 210, 0.9, CREAM)}${drawLabel(label, 248, 104, CREAM)}`;
  return { color, svg };
}

export function drawCoffeeBag(color: string, label: string): Picture {
  const svg = `
    ${drawShaded('M128 96H272Q286 220 284 320Q284 330 272 330H128Q116 330 116 320Q114 220 128 96Z', color)}
    ${drawShaded('M124 68H276V100H124Z', color)}
    ${drawStroke('M130 78H270M130 88H270', '#000000', 2, 0.2)}
    <rect x="142" y="156" width="116" height="134" rx="10" fill="${CREAM}"/>
    <g transform="rotate(30 200 202)">
      <ellipse cx="200" cy="202" rx="18" ry="25" fill="${color}"/>
      ${drawStroke('M200 178Q190 194 200 202T200 226', CREAM, 3)}
    </g>
    ${drawLabel(label, 252, 96, '#33261D')}${drawStroke('M180 273H220', color, 3)}`;
  return { color, svg };
}

export function drawTin(color: string, label: string): Picture {
  const svg = `
    ${drawShaded('M120 126H280V316Q280 330 266 330H134Q120 330 120 316Z', color)}
    ${drawShaded('M114 104Q114 92 128 92H272Q286 92 286 104V134H114Z', '#DDB967')}
    ${drawShaded('M118 316H282V322Q282 330 272 330H128Q118 330 118 322Z', '#DDB967')}
    <circle cx="200" cy="226" r="60" fill="${CREAM}" stroke="#DDB967" stroke-width="4"/>
    ${drawLeaf(200, 204, 1.1, color)}${drawLabel(label, 244, 92, color)}`;
  return { color, svg };
}

export function drawJar(color: string, label: string): Picture {
  const svg = `
    ${drawShaded('M138 126H262Q290 140 290 172V300Q290 330 260 330H140Q110 330 110 300V172Q110 140 138 126Z', color)}
    ${drawShaded('M126 100Q126 90 138 90H262Q274 90 274 100V130H126Z', '#D8B25C')}
    ${drawStroke('M128 120H272', '#000000', 2, 0.2)}
    ${drawShaded('M110 192H290V284H110Z', CREAM)}
    ${drawDots(
      [
        [186, 220],
        [200, 214],
        [214, 220],
      ],
      8,
      color,
    )}
    ${drawLabel(label, 254, 140, '#3B2A1A')}
    ${drawStroke('M128 176Q128 156 144 146', '#FFFFFF', 7, 0.5)}`;
  return { color, svg };
}

export function drawBottle(color: string, label: string, labelColor: string): Picture {
  const svg = `
    ${drawShaded('M182 72H218V108C218 138 256 146 256 186V312Q256 330 238 330H162Q144 330 144 312V186C144 146 182 138 182 108Z', color)}
    ${drawShaded('M178 56Q178 50 184 50H216Q222 50 222 56V80H178Z', labelColor)}
    ${drawShaded('M144 200H256V294H144Z', CREAM)}
    <circle cx="200" cy="232" r="18" fill="${color}"/>${drawLeaf(212, 219, 0.55, labelColor)}
    ${drawLabel(label, 271, 94, labelColor)}
    ${drawStroke('M159 186Q160 166 178 150', '#FFFFFF', 6, 0.55)}`;
  return { color, svg };
}

export function drawCan(color: string, label: string): Picture {
  const svg = `
    ${drawShaded('M146 82H254V92L266 108V314L254 330H146L134 314V108L146 92Z', '#D5DAE1')}
    ${drawShaded('M134 108H266V314H134Z', color)}
    <path d="M134 252Q170 226 204 250T266 244V272Q236 298 202 274T134 278Z" fill="${CREAM}"/>
    ${drawDots(
      [
        [164, 146],
        [236, 136],
        [214, 154],
        [242, 216],
      ],
      4,
      '#FFFFFF99',
    )}
    ${drawLabel(label, 190, 112, CREAM)}`;
  return { color, svg };
}

export function drawChocolateBar(color: string, label: string, chocolateColor: string): Picture {
  const squares = [146, 184, 222]
    .flatMap((x) => [76, 114].map((y) => `M${x} ${y}h32v32h-32Z`))
    .join('');
  const svg = `<g transform="rotate(10 200 200)">
    <rect x="138" y="68" width="124" height="130" rx="6" fill="${chocolateColor}"/>
    <path d="${squares}" fill="#FFFFFF" opacity="0.13"/>
    <path d="M132 160L160 146 186 158 216 140 242 152 268 138V190H132Z" fill="#E6C878"/>
    ${drawShaded('M130 174H270V314Q270 320 264 320H136Q130 320 130 314Z', color)}
    ${drawLeaf(200, 222, 1.1, '#E6C878')}${drawLabel(label, 272, 110, CREAM)}</g>`;
  return { color, svg };
}

export function drawMug(color: string): Picture {
  const svg = `
    ${drawStroke('M258 178C332 166 332 284 254 276', color, 24)}
    ${drawShaded('M96 140H268V284Q268 330 222 330H142Q96 330 96 284Z', color)}
    ${drawShaded('M96 278H268V284Q268 330 222 330H142Q96 330 96 284Z', '#EADCC6')}
    <ellipse cx="182" cy="140" rx="86" ry="20" fill="${CREAM}"/>
    <ellipse cx="182" cy="142" rx="75" ry="13" fill="#D9CBB4"/>
    ${drawLeaf(182, 218, 1.5, CREAM)}`;
  return { color, svg };
}

export function drawToteBag(color: string): Picture {
  const svg = `
    ${drawShaded('M110 150H290L298 322Q298 330 290 330H110Q102 330 102 322Z', '#F0E2C6')}
    ${drawStroke('M156 170C146 36 254 36 244 170', color, 12)}
    <circle cx="200" cy="248" r="46" fill="${color}"/>${drawLeaf(200, 250, 1.5, '#F0E2C6')}`;
  return { color, svg };
}

export function drawGiftCard(color: string): Picture {
  const svg = `<g transform="rotate(-8 200 220)">
    ${drawShaded('M84 140H316Q332 140 332 156V296Q332 312 316 312H84Q68 312 68 296V156Q68 140 84 140Z', color)}
    <path d="M112 140h20V312h-20ZM68 188H332v20H68Z" fill="#F2CD6B"/>
    ${drawStroke('M122 198C70 190 92 138 122 198 152 138 174 190 122 198', '#FFE9A8', 9)}
    <g transform="translate(32 0)">${drawLabel('GIFT CARD', 260, 160, CREAM)}</g></g>`;
  return { color, svg };
}
