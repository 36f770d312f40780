import { LOGO, PALETTES } from '@downstage/core/design';

const { solid, onSolid } = PALETTES.light;

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
  <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${solid}"/>
  <path d="${LOGO.letter}" fill="${onSolid}"/>
  <path d="${LOGO.lines}" stroke="${solid}" stroke-width="${LOGO.lineWidth}" stroke-linecap="round"/>
</svg>`;

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(SVG)}`;
