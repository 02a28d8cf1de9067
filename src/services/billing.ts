// NOT_BUILT
export type BillingService = object;
