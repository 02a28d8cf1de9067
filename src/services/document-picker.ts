// NOT_BUILT
export type DocumentPickerService = object;
