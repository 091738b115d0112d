export const NO_FIGURE = '–';

/** "91%", or a dash where there is nothing to share. Only all reads 100%, and only none 0%. */
export function formatShare(part: number, whole: number, decimals = 0): string {
  if (whole === 0) return NO_FIGURE;
  const step = 10 ** -decimals;
  const [lowest, highest] = [part > 0 ? step : 0, part < whole ? 100 - step : 100];
  return `${Math.min(highest, Math.max(lowest, (100 * part) / whole)).toFixed(decimals)}%`;
}
