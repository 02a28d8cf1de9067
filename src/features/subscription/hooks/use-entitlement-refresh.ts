// NOT_BUILT
export function useEntitlementRefresh(): void {}
