// Intl still reports these zones by names that the time zone database has since replaced.
const RENAMED = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Godthab', 'America/Nuuk'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
]);

export function presentZoneName(timeZone: string): string {
  return RENAMED.get(timeZone) ?? timeZone;
}

/** "Sao Paulo" for America/Sao_Paulo. */
export function zoneCity(timeZone: string): string {
  return presentZoneName(timeZone).replace(/.*\//, '').replaceAll('_', ' ');
}
