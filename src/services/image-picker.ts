// NOT_BUILT
export type ImagePickerService = object;
