import type { Billing, Checkout, CheckoutInput, Payment } from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

export const { useBillingQuery, usePaymentsQuery, useStartCheckoutMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    billing: build.query<Billing, void>({ query: () => '/billing', providesTags: ['Billing'] }),
    payments: build.query<Payment[], void>({
      ...allPages<Payment>('/billing/payments'),
      providesTags: ['Billing'],
    }),
    startCheckout: build.mutation<Checkout, CheckoutInput>({
      query: (body) => ({ url: '/billing/checkout', method: 'POST', body }),
      invalidatesTags: ['Billing'],
    }),
  }),
});
