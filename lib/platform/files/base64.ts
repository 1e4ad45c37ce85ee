export function decodeBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

/** A function call takes a limited number of arguments. */
const CHUNK_BYTE_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binaryText);
}
