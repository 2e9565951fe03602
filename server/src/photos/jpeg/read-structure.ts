/** Markers and segment layouts are those of ITU-T T.81, annex B. */
export const MARKERS = {
  sequentialFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantisationTables: 0xdb,
  restartInterval: 0xdd,
  firstApplication: 0xe0,
} as const;

/** The limit of libvips. Each scan visits every block, however few bytes it has. */
const MAX_SCAN_COUNT = 100;

export interface Segment {
  marker: number;
  content: Buffer;
}

export interface Scan {
  header: Buffer;
  /** By class and id, as defined when the scan starts: 16 counts of codes by length, then the symbols. */
  huffmanTables: Map<number, Buffer>;
  /** In MCUs; 0 without restarts. */
  restartInterval: number;
  /** Without stuffed bytes and restart markers. */
  data: Uint8Array;
}

interface JpegStructure {
  frame: Buffer;
  /** Quantisation tables, orientation and colour information. */
  segments: Segment[];
  scans: Scan[];
}

/** Overwrites the scan at `start` with its `Scan.data`. `end` is the offset of the marker that follows it. */
function unstuffScan(file: Buffer, start: number): { data: Uint8Array; end: number } {
  let dataEnd = start;
  for (let offset = start; offset < file.length - 1; offset++) {
    if (file[offset] !== 0xff) {
      file[dataEnd++] = file[offset]!;
      continue;
    }
    const next = file[offset + 1]!;
    if (next === 0xff) continue;
    if (next === 0) file[dataEnd++] = 0xff;
    else if (next < MARKERS.firstRestart || next > MARKERS.lastRestart)
      return { data: file.subarray(start, dataEnd), end: offset };
    offset++;
  }
  throw new Error(`The scan at offset ${start} is truncated`);
}

function addHuffmanTables(tables: Map<number, Buffer>, content: Buffer): void {
  for (let offset = 0; offset < content.length;) {
    const symbolCount = content.subarray(offset + 1, offset + 17).reduce((sum, count) => sum + count, 0);
    tables.set(content[offset]!, content.subarray(offset + 1, (offset += 17 + symbolCount)));
  }
}

/** Modifies `file`. Returns null unless it is progressive and Huffman-coded, with all quantisation tables first. */
export function readJpegStructure(file: Buffer): JpegStructure | null {
  const segments: Segment[] = [];
  const scans: Scan[] = [];
  const huffmanTables = new Map<number, Buffer>();
  let frame: Buffer | undefined;
  let restartInterval = 0;
  for (let offset = 2; ;) {
    while (file.readUInt8(offset) !== 0xff || file[offset + 1] === 0xff) offset++;
    const marker = file.readUInt8(offset + 1);
    if (marker === MARKERS.endOfImage) return frame ? { frame, segments, scans } : null;
    const content = file.subarray(offset + 4, (offset += 2 + file.readUInt16BE(offset + 2)));
    if (marker === MARKERS.progressiveFrame) frame ??= content;
    else if (marker === MARKERS.huffmanTables) addHuffmanTables(huffmanTables, content);
    else if (marker === MARKERS.restartInterval) restartInterval = content.readUInt16BE();
    else if (marker === MARKERS.startOfScan) {
      if (!frame) return null;
      if (scans.length === MAX_SCAN_COUNT) throw new Error(`The file has over ${MAX_SCAN_COUNT} scans`);
      const { data, end } = unstuffScan(file, offset);
      scans.push({ header: content, huffmanTables: new Map(huffmanTables), restartInterval, data });
      offset = end;
    } else if (marker === MARKERS.quantisationTables && scans.length > 0) return null;
    else if (marker === MARKERS.quantisationTables || marker >= MARKERS.firstApplication)
      segments.push({ marker, content });
  }
}
