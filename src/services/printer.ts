// NOT_BUILT
export type Printer = object;
