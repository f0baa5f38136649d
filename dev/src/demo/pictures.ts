import sharp from 'sharp';

function toJpeg(shapes: string): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${shapes}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

function tower(left: number, top: number): string {
  return `
    <g transform="translate(${left} ${top})">
      <rect width="200" height="${720 - top}" fill="#F4F1EA"/>
      <rect x="200" width="36" height="${720 - top}" fill="#C9C3B8"/>
      <rect x="16" y="36" width="176" height="${660 - top}" fill="url(#windows)"/>
    </g>`;
}

/** Apartment towers across a river, for a post's photo. */
export function towersPicture(): Promise<Buffer> {
  const trees = Array.from(
    { length: 16 },
    (_, index) =>
      `<circle cx="${index * 80}" cy="${715 + (index % 3) * 10}" r="56" fill="#4F8A5B"/>`,
  );
  return toJpeg(`
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#7FB2E8"/><stop offset="0.8" stop-color="#FCE3B8"/>
    </linearGradient>
    <pattern id="windows" x="16" width="44" height="36" patternUnits="userSpaceOnUse">
      <rect width="34" height="20" fill="#5C7FA6"/>
    </pattern>
    <rect width="1200" height="900" fill="url(#sky)"/>
    ${tower(60, 300)}${tower(340, 160)}${tower(620, 230)}${tower(900, 340)}${trees.join('')}
    <rect y="750" width="1200" height="150" fill="#5E93BF"/>`);
}

/** A living room, for a post's photo. */
export function roomPicture(): Promise<Buffer> {
  return toJpeg(`
    <rect width="1200" height="900" fill="#F1EBE1"/>
    <rect y="700" width="1200" height="200" fill="#C9A27A"/>
    <rect x="260" y="130" width="680" height="380" fill="#BFDDF5" stroke="#FFF" stroke-width="22"/>
    <path d="M600 130v380" stroke="#FFF" stroke-width="16"/>
    <rect x="320" y="540" width="560" height="150" rx="40" fill="#31455F"/>
    <rect x="280" y="630" width="640" height="120" rx="36" fill="#122A47"/>
    <rect x="370" y="560" width="110" height="90" rx="22" fill="#FEC972"/>
    <ellipse cx="1060" cy="560" rx="60" ry="120" fill="#4F8A5B"/>
    <rect x="1015" y="660" width="90" height="90" rx="14" fill="#FFF"/>`);
}
