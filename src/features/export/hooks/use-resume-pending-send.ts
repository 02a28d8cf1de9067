// NOT_BUILT
export function useResumePendingSend(): void {}
