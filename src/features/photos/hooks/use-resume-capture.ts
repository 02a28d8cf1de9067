// NOT_BUILT
export function useResumeCapture(): void {}
