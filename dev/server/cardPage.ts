import { formatMoney, type PaymentStatus } from '@tierwalk/domain';
import type { CheckoutRequest } from '../../server/src/features/billing/paymentGateway';
import { escaped } from '../../server/src/features/mail/layout';

const WORDS: Record<PaymentStatus, string> = {
  pending: 'This test gateway takes no card and moves no money.',
  paid: 'Paid. You can close this page and go back to the app.',
  failed: 'The card was declined. Try again, or go back to the app.',
};

const BUTTONS = `<form method="post">
  <button name="outcome" value="paid" style="background:#1E293B;color:#FFFFFF">Pay</button>
  <button name="outcome" value="failed">Decline</button>
</form>`;

export function cardPage(checkout: CheckoutRequest & { status: PaymentStatus }): string {
  const { description, returnUrl, status } = checkout;
  return `<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><title>Test gateway</title>
<style>
  body { margin: 0; padding: 48px 16px; background: #F1F5F9; color: #1E293B; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 360px; margin: auto; padding: 8px 24px; border-radius: 16px; background: #FFFFFF }
  button { width: 100%; height: 48px; margin-bottom: 8px; border: 0; border-radius: 12px; font: inherit }
</style>
<main>
  <p>${escaped(description)}</p>
  <h1>${formatMoney(checkout)}</h1>
  <p>${WORDS[status]}</p>
  ${status === 'paid' ? '' : BUTTONS}
  <p><a href="${escaped(returnUrl)}">Back to Tierwalk</a></p>
</main></html>`;
}
