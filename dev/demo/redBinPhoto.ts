const PADLOCK = `
  <path d="M575 400v-30a25 25 0 0 1 50 0v30" fill="none" stroke="#cbd5e1" stroke-width="12"/>
  <rect x="560" y="398" width="80" height="68" rx="10" fill="#eab308"/>
  <rect x="690" y="420" width="90" height="130" rx="8" fill="#fff" transform="rotate(8 690 420)"/>`;

/** A drawing of the red bin, as the JPEG that a phone would send. */
export async function redBinPhoto(state: 'open' | 'locked'): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="#b8c2cc"/>
      <rect x="40" y="60" width="260" height="560" fill="#3f5f7a"/>
      <rect y="620" width="1200" height="280" fill="#7c8691"/>
      <path d="M250 850 350 680h500l100 170z" fill="none" stroke="#facc15" stroke-width="16"/>
      <path d="M390 380h420l-35 400H425z" fill="#c62828"/>
      <rect x="370" y="340" width="460" height="44" rx="12" fill="#9f1d1d" transform="rotate(${state === 'open' ? -22 : 0} 370 384)"/>
      ${state === 'locked' ? PADLOCK : ''}
    </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
