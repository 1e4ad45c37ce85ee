/** iOS and Android have a built-in decoder, which needs no configuration. */
export function configureQrDecoder(): void {}
