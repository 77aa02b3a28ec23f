/** A phone's camera decodes by itself. */
export function installQrDecoder(): void {}
