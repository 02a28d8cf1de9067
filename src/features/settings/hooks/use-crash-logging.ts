// NOT_BUILT
export function useCrashLogging(): void {}
