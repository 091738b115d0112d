import type { PaymentStatus, Plan } from '@tierwalk/domain';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { failureOf } from '@/components/ui/failure';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { api } from '@/store/api/base';
import { usePaymentsQuery, useStartCheckoutMutation } from '@/store/api/billing';

const ASK_EVERY = 3000;

interface CardPayment {
  pay: () => Promise<void>;
  busy: boolean;
  error?: string;
  /** Of the checkout that was begun here for this plan. */
  status?: PaymentStatus;
}

/** Opens the card page in the system's browser, and watches for the server to hear how it went. */
export function useCardPayment(plan: Plan): CardPayment {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [startCheckout, { data: checkout, originalArgs, isLoading, error }] = useStartCheckoutMutation();
  const { data: payments } = usePaymentsQuery(undefined, { refetchOnMountOrArgChange: false });
  const status = checkout && (payments?.find(({ id }) => id === checkout.paymentId)?.status ?? 'pending');
  // After a failure too: another card can be tried on the same page.
  usePaymentsQuery(undefined, {
    skip: !status || status === 'paid',
    pollingInterval: ASK_EVERY,
    skipPollingIfUnfocused: true,
  });
  useEffect(() => {
    if (status === 'paid' || status === 'failed') dispatch(api.util.invalidateTags(['Billing', 'Notice']));
  }, [status, dispatch]);

  const ofThisPlan = originalArgs?.plan === plan ? status : undefined;
  async function pay(): Promise<void> {
    // Opening the same page again cannot charge twice, and gets past a browser that blocked the first try.
    const url = ofThisPlan === 'pending' ? checkout?.url : (await startCheckout({ plan })).data?.url;
    if (url)
      await Linking.openURL(url).catch(() =>
        toast.error('No browser could be opened. Pay from another device.'),
      );
  }
  return { pay, busy: isLoading, error: error && failureOf(error).message, status: ofThisPlan };
}
