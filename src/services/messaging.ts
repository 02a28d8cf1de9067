// NOT_BUILT
export type MessagingService = object;
