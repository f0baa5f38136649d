const LINES = [430, 510, 590, 670, 750].map(
  (y, index) => `
    <rect x="150" y="${y}" width="140" height="22" rx="11" fill="#8A8D94"/>
    <rect x="330" y="${y}" width="${420 - (index % 3) * 90}" height="22" rx="11" fill="#C4C6CE"/>`,
);

/** An SVG of a licence, drawn in shapes so that it needs no font. */
export const CERTIFICATE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <rect width="900" height="1200" fill="#FBF7EC"/>
    <rect x="60" y="60" width="780" height="1080" fill="none" stroke="#D1A14E" stroke-width="14"/>
    <rect x="240" y="220" width="420" height="56" rx="12" fill="#122A47"/>
    ${LINES.join('')}
    <rect x="230" y="950" width="330" height="36" rx="10" fill="#122A47"/>
    <rect x="600" y="900" width="130" height="130" rx="14" fill="none" stroke="#BA1A1A" stroke-width="12"/>
  </svg>`;
