import { Inflate, ZipPassThrough, strFromU8 } from 'fflate';
import { BackupError } from './format';

// fflate's streaming reader finds the end of an entry by searching its bytes for a signature, which a photo can
// contain, and checks no checksum. So entries are found from the zip's own directory, and only inflated by fflate.

export interface Source {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Entry {
  readonly encrypted: boolean;
  readonly method: number;
  readonly crc: number;
  readonly packedSize: number;
  readonly size: number;
  readonly offset: number;
}

const LOCAL = { signature: 0x04034b50, length: 30 };
const CENTRAL = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const STORED = 0;
const DEFLATED = 8;
/** Stands for an offset that only a Zip64 record holds. */
const ZIP64 = 0xffffffff;
const LARGEST_DIRECTORY = 8_000_000;
/** Deflate expands about a thousandfold at most, so one such piece of a bomb is 16 MB. */
const INFLATE_STEP = 16_384;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function exactly(source: Source, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) throw new BackupError('damaged');
  const bytes = await source.read(offset, length);
  if (bytes.length !== length) throw new BackupError('damaged');
  return bytes;
}

async function directoryOf(source: Source): Promise<Uint8Array> {
  if (source.size < END.length) throw new BackupError('foreign');
  const length = Math.min(source.size, END.length + END.longestComment);
  const tail = viewOf(await exactly(source, source.size - length, length));
  for (let at = length - END.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const size = tail.getUint32(at + 12, true);
    const offset = tail.getUint32(at + 16, true);
    if (offset === ZIP64) throw new BackupError('repacked');
    if (size > LARGEST_DIRECTORY) throw new BackupError('damaged');
    return exactly(source, offset, size);
  }
  const beginsAsZip = viewOf(await exactly(source, 0, 4)).getUint32(0, true) === LOCAL.signature;
  throw new BackupError(beginsAsZip ? 'damaged' : 'foreign');
}

/** A zip's entries by name. Windows tools write names with backslashes. */
export async function entriesOf(source: Source): Promise<Map<string, Entry>> {
  const bytes = await directoryOf(source);
  const view = viewOf(bytes);
  const entries = new Map<string, Entry>();
  for (let at = 0; at < bytes.length;) {
    const name = at + CENTRAL.length;
    if (name > bytes.length || view.getUint32(at, true) !== CENTRAL.signature) throw new BackupError('damaged');
    const nameEnd = name + view.getUint16(at + 28, true);
    entries.set(strFromU8(bytes.subarray(name, nameEnd), true).replace(/\\/g, '/'), {
      encrypted: view.getUint8(at + 8) % 2 === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

/** Stops as soon as there is more than the directory promised. */
function inflated(packed: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP)
      inflate.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  } catch {
    throw new BackupError('damaged');
  }
  return bytes.subarray(0, filled);
}

/** fflate offers its CRC-32 only through this class. */
function crcOf(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** An entry's bytes, checked against its size and checksum. The caller limits `entry.size`. */
export async function contentsOf(source: Source, entry: Entry): Promise<Uint8Array> {
  const { method, packedSize, size, offset } = entry;
  if (entry.encrypted || (method !== STORED && method !== DEFLATED)) throw new BackupError('repacked');
  const header = viewOf(await exactly(source, offset, LOCAL.length));
  // Deflating what does not shrink adds a little, and never this much.
  const plausible = packedSize <= size * 1.2 + 1024;
  if (!plausible || header.getUint32(0, true) !== LOCAL.signature) throw new BackupError('damaged');
  const start = offset + LOCAL.length + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await exactly(source, start, packedSize);
  const bytes = method === DEFLATED ? inflated(packed, size) : packed;
  if (bytes.length !== size || crcOf(bytes) !== entry.crc) throw new BackupError('damaged');
  return bytes;
}
