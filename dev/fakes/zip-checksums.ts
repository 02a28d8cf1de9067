import type { Unzipped } from 'fflate';
import { strFromU8 } from 'fflate';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const DIRECTORY_HEADER_LENGTH = 46;

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function calculateCrc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

/** Compares files with the CRC-32 values in archive, as the native libraries do and fflate does not. */
export function verifyChecksums(archive: Uint8Array, files: Unzipped): void {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let endOffset = archive.length - END_RECORD_LENGTH;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;

  const entryCount = view.getUint16(endOffset + 10, true);
  let offset = view.getUint32(endOffset + 16, true);
  for (let index = 0; index < entryCount; index++) {
    const nameOffset = offset + DIRECTORY_HEADER_LENGTH;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const name = strFromU8(archive.subarray(nameOffset, nameEnd));
    const bytes = files[name];
    if (bytes && calculateCrc32(bytes) !== view.getUint32(offset + 16, true)) {
      throw new Error(`CRC-32 of entry ${name} does not match its header`);
    }
    // The extra field and the comment follow the name.
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
}
