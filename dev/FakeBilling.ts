// NOT_BUILT
export class FakeBilling {
  constructor(readonly getNow: () => number) {}
}
