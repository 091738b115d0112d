import type { Prices } from '@tierwalk/domain';
import { type InferType, string } from 'yup';
import { httpPaymentGateway } from '../../adapters/httpPaymentGateway';
import { StartError } from '../../runtime/lifecycle';
import { isEncryptedOrLocal, setting, wholeNumber } from '../../runtime/settings';
import type { PaymentGateway } from './paymentGateway';

export const currencySetting = setting('must be a currency’s code in capitals, such as USD', (code) =>
  Intl.supportedValuesOf('currency').includes(code),
);

/** Digits alone: "249.00" would otherwise pass for 249 cents. */
export const amountSetting = wholeNumber(0, 10 ** 12)
  .transform((amount: number, typed: string) => (/^\d+$/.test(typed) ? amount : NaN))
  .typeError('must be in the currency’s smallest unit, such as 24900 for $249.00');

export const paymentSettings = {
  CURRENCY: currencySetting,
  PRICE_MONTHLY: amountSetting,
  PRICE_YEARLY: amountSetting,
  PAYMENT_GATEWAY_URL: setting('must be an https address', (url) => isEncryptedOrLocal(new URL(url))),
  PAYMENT_GATEWAY_KEY: string(),
  PAYMENT_WEBHOOK_SECRET: string().min(32, 'must have at least 32 characters'),
};

type PaymentConfig = { [Name in keyof typeof paymentSettings]?: InferType<(typeof paymentSettings)[Name]> };

export function pricesIn({
  CURRENCY: currency,
  PRICE_MONTHLY: monthly,
  PRICE_YEARLY: yearly,
}: PaymentConfig): Prices | undefined {
  if (!currency && !monthly && !yearly) return undefined;
  if (!currency || !monthly || !yearly)
    throw new StartError(
      'CURRENCY, PRICE_MONTHLY and PRICE_YEARLY must be set together, with prices above 0.',
    );
  return { monthly: { amountMinor: monthly, currency }, yearly: { amountMinor: yearly, currency } };
}

export function gatewayIn(config: PaymentConfig): PaymentGateway | undefined {
  const {
    PAYMENT_GATEWAY_URL: url,
    PAYMENT_GATEWAY_KEY: key,
    PAYMENT_WEBHOOK_SECRET: webhookSecret,
  } = config;
  if (!url && !key && !webhookSecret) return undefined;
  if (!url || !key || !webhookSecret)
    throw new StartError(
      'PAYMENT_GATEWAY_URL, PAYMENT_GATEWAY_KEY and PAYMENT_WEBHOOK_SECRET must be set together.',
    );
  if (!pricesIn(config))
    throw new StartError('PAYMENT_GATEWAY_URL needs CURRENCY, PRICE_MONTHLY and PRICE_YEARLY.');
  return httpPaymentGateway({ url, key, webhookSecret });
}
