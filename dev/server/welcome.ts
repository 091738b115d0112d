import type { DevSettings } from './settings';

export interface TestLogin {
  /** Such as "Admin" or "L1 supervisor". */
  who: string;
  email: string;
  password: string;
}

export function welcome({ apiUrl, APP_URL }: DevSettings, logins: readonly TestLogin[]): string {
  const column = (key: keyof TestLogin, login: TestLogin): string =>
    login[key].padEnd(Math.max(...logins.map((other) => other[key].length)));
  return [
    '\nTierwalk is running.',
    ...(APP_URL ? [`  App  ${APP_URL}`] : []),
    `  API  ${apiUrl}`,
    ...(logins.length > 0 ? ['\nTest logins'] : []),
    ...logins.map((login) => `  ${column('who', login)}  ${column('email', login)}  ${login.password}`),
    '',
  ].join('\n');
}
