import { parseArgs } from 'node:util';
import { LIMITS, PLANS } from '@tierwalk/domain';
import { object, string } from 'yup';
import { connect } from '../db/connection';
import { type Invoice, recordInvoice } from '../features/billing/invoices';
import { amountSetting, currencySetting } from '../features/billing/settings';
import { exitWith, reasonOf } from '../runtime/lifecycle';
import { databaseUrlSetting, readSettings } from '../runtime/settings';
import { systemClock } from '../time/clock';

const settings = object({ DATABASE_URL: databaseUrlSetting.required('is missing') });

const flags = object({
  '--admin': string().required('is missing: give the e-mail address of one of the plant’s admins'),
  '--plan': string().oneOf(PLANS, 'must be monthly or yearly').required('is missing: give monthly or yearly'),
  '--invoice': string()
    .max(LIMITS.paymentRef, 'is too long')
    .required('is missing: give the invoice’s number'),
  '--amount': amountSetting.required('is missing: give it in the currency’s smallest unit'),
  '--currency': currencySetting.required('is missing: give a code such as USD'),
});

function readInvoice(): Invoice {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { admin: text, plan: text, invoice: text, amount: text, currency: text },
  });
  const named = Object.entries(values).map(([name, value]) => [`--${name}`, value]);
  const given = readSettings(flags, Object.fromEntries(named));
  return {
    adminEmail: given['--admin'],
    plan: given['--plan'],
    number: given['--invoice'],
    amountMinor: given['--amount'],
    currency: given['--currency'],
  };
}

async function main(): Promise<void> {
  const invoice = readInvoice();
  const db = connect(readSettings(settings, process.env).DATABASE_URL);
  console.log(await recordInvoice(db, systemClock.now(), invoice));
  await db.destroy();
}

main().catch((error: unknown) => exitWith(reasonOf(error)));
