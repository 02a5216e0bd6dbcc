// The offsets are those of the WOFF 1.0 header and of the OpenType table directory.
const WOFF_HEADER_SIZE = 44;
const WOFF_ENTRY_SIZE = 20;
const SFNT_HEADER_SIZE = 12;
const SFNT_ENTRY_SIZE = 16;

interface Table {
  tag: number;
  checksum: number;
  data: Uint8Array;
}

async function inflate(data: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const stream = new Response(data).body?.pipeThrough(new DecompressionStream('deflate'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function readTable(woff: Uint8Array<ArrayBuffer>, index: number): Promise<Table> {
  const entry = new DataView(woff.buffer, woff.byteOffset + WOFF_HEADER_SIZE + index * WOFF_ENTRY_SIZE);
  const offset = entry.getUint32(4);
  const storedLength = entry.getUint32(8);
  const originalLength = entry.getUint32(12);
  const storedData = woff.subarray(offset, offset + storedLength);
  const data = storedLength < originalLength ? await inflate(storedData) : storedData;
  return { tag: entry.getUint32(0), checksum: entry.getUint32(16), data };
}

function getPaddedLength({ data }: Table): number {
  return Math.ceil(data.length / 4) * 4;
}

/** Converts a WOFF file to a TrueType file, since HarfBuzz does not read WOFF. */
export async function unpackWoff(woff: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const header = new DataView(woff.buffer, woff.byteOffset);
  const sfntVersion = header.getUint32(4);
  const tableCount = header.getUint16(12);
  const tables = await Promise.all(Array.from({ length: tableCount }, (_, index) => readTable(woff, index)));

  let offset = SFNT_HEADER_SIZE + tableCount * SFNT_ENTRY_SIZE;
  const sfnt = new Uint8Array(tables.reduce((length, table) => length + getPaddedLength(table), offset));
  const directory = new DataView(sfnt.buffer);
  directory.setUint32(0, sfntVersion);
  directory.setUint16(4, tableCount);
  for (const [index, table] of tables.entries()) {
    const entryOffset = SFNT_HEADER_SIZE + index * SFNT_ENTRY_SIZE;
    directory.setUint32(entryOffset, table.tag);
    directory.setUint32(entryOffset + 4, table.checksum);
    directory.setUint32(entryOffset + 8, offset);
    directory.setUint32(entryOffset + 12, table.data.length);
    sfnt.set(table.data, offset);
    offset += getPaddedLength(table);
  }
  return sfnt;
}
