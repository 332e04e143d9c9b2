import { DAY_MS } from '@merchant-delivery/domain/time';
import { readBesideServer } from '../db/open';
import { storedCustomerAppKey } from '../features/accounts/customer-app-key';
import { diagnosticsSince } from '../features/platform/diagnostics';
import { readSettings, type Environment, type Settings } from '../settings';
import { StartupError } from '../startup-error';

export async function customerKeyFor(settings: Settings): Promise<string> {
  const key = settings.CUSTOMER_APP_KEY ?? (await readBesideServer(settings, storedCustomerAppKey));
  if (!key) throw new StartupError('No key is stored. Set CUSTOMER_APP_KEY to the one that the server runs with.');
  return key;
}

export async function printCustomerKey(environment: Environment): Promise<void> {
  console.log(await customerKeyFor(readSettings(environment)));
}

export async function printDiagnostics(environment: Environment, days = '30'): Promise<void> {
  if (!/^[1-9]\d{0,3}$/.test(days)) throw new StartupError('DAYS must be a whole number, such as 7.');
  const since = Date.now() - (Number(days) - 1) * DAY_MS;
  const rows = await readBesideServer(readSettings(environment), queries => diagnosticsSince(queries, since));
  const print = (title: string, part: typeof rows, columns: string[]): void => {
    console.log(`${title} in the last ${days} days${part.length > 0 ? '' : ': none'}`);
    if (part.length > 0) console.table(part, columns);
  };
  print(
    'Screen views',
    rows.filter(row => !row.error_kind),
    ['platform', 'screen', 'count']
  );
  print(
    'Errors',
    rows.filter(row => row.error_kind),
    ['platform', 'screen', 'error_kind', 'count']
  );
}
