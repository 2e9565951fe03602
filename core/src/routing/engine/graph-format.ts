import { strFromU8, strToU8 } from 'fflate';
import type { RoadAccess } from '../../api/enums';
import type { RatedRoad } from '../../roads/preferences';

// A graph file is a set of typed arrays that are used in place. It holds one cell with all of its roads, or the
// backbone of several cells.
//
// An edge lies within one cell. Arc 2e drives edge e forward and arc 2e + 1 backward, so `arc ^ 1` reverses an arc.
// A road that crosses a cell border ends at a portal, whose key is derived from its position.
//
// Edges are ordered by level: the core, which through routes use; the rest of the backbone; then local streets. A
// cell's backbone is therefore a prefix of the cell, with the same edge and junction indexes.

const FORMAT_VERSION = 1;
const ALIGNMENT_BYTES = 8;

/** Coordinates are integers on this grid, which is that of an encoded polyline. */
export const UNITS_PER_DEGREE = 100_000;
/** Consecutive edges form a block, which has one bounding box and one offset into `shapes`. */
export const BLOCK_EDGE_COUNT = 16;
/** The grid units in one step of `blockBoxes`, chosen so that a cell spans fewer than 256. */
export const BOX_UNITS = 280;
export const JUNCTION_UNITS = 8;
export const LANDMARK_COUNT = 8;
export const LANDMARK_COST_UNIT = 4;
export const BEARING_COUNT = 16;
/** A portal key is `(position along the border * PORTAL_ORDINAL_COUNT + ordinal) * 4 + side`. */
export const PORTAL_ORDINAL_COUNT = 8;
/** The column and row offsets of the cell beyond each side: west, east, north, south. `side ^ 1` is the opposite. */
export const SIDE_OFFSETS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

export const EDGE_FLAGS = {
  /** Arc `a` is banned by the flag `1 << (a & 1)`. */
  noForward: 1,
  noBackward: 2,
  destinationOnly: 4,
  hasTurnBans: 8,
  /** One-way rules prevent driving to the edge from the rest of its network. */
  noEntry: 16,
  noExit: 32,
} as const;

/**
 * From its low bits up, an `arcTurns` value holds the arc's initial bearing, these flags, and the delay of traffic
 * that arrives against the arc. It is 0 where a road only continues.
 */
export const TURN_FLAGS = { isBackboneIntersection: 16, isCrossroads: 32 } as const;
export const TURN_DELAY_SHIFT = 6;

/** The attributes that edges share. Records are the first strings of a file, as JSON. */
export interface RoadRecord extends RatedRoad {
  isSurfaceInferred: boolean;
  access: RoadAccess;
  speedKmh: number;
  /** The off-road profile's preference for the road, expressed as a speed. */
  offroadWeightKmh: number;
  /** How much road surrounds it: 0 in the country, up to 15 in a city centre. */
  density: number;
  /** Identifies a connected network: 0 for the largest, rising as networks get smaller. */
  componentRank: number;
  /** The national park that it enters. */
  parkName?: string;
}

const CELL_FIELDS = [
  'id',
  /** Equal in a cell's own file and in the backbone when their backbone edges are the same. */
  'backboneChecksum',
  'coreEdgeCount',
  'backboneEdgeCount',
  /** Nodes at which three or more core edges meet. */
  'junctionCount',
  /** The grid coordinates that positions in the cell are relative to. */
  'originX',
  'originY',
] as const;

const COLUMN_NAMES = [
  /** By arc: the offset to the next arc that leaves the same node. These arcs form a ring. */
  'arcRings',
  /** By arc: 0, or 1 + the index of its first node among the cell's junctions followed by its portals. */
  'arcNodes',
  'arcTurns',
  'edgeFlags',
  'edgeLengthsM',
  'edgeRecords',
  /** By edge: a string index, or 0 without a name. */
  'edgeNames',
  /** By edge: the way id in its track's id. */
  'edgeTracks',
  /** By edge: its way id minus its `edgeTracks` value. The backbone keeps it only for edges with hazards. */
  'edgeWayOffsets',
  /** By block: west, south, east and north. */
  'blockBoxes',
  'blockOffsets',
  /** Varints. By edge: 2 * vertex count, plus 1 if it starts at the last vertex before it; then x and y deltas. */
  'shapes',
  /** By junction: x and y. Empty in the backbone. */
  'junctionPositions',
  /** Varints. By junction: its cost to each landmark, less that of the junction before. Empty in a cell's own file. */
  'onroadLandmarks',
  'offroadLandmarks',
  'portalKeys',
  /** By portal: the arc that leaves it into the cell. */
  'portalArcs',
  /** The `getTurnKey` of each prohibited turn. */
  'turnBans',
] as const;

const COLUMN_TYPES = [
  { ArrayType: Uint8Array, min: 0, max: 2 ** 8 - 1 },
  { ArrayType: Uint16Array, min: 0, max: 2 ** 16 - 1 },
  { ArrayType: Int16Array, min: -(2 ** 15), max: 2 ** 15 - 1 },
  { ArrayType: Int32Array, min: -(2 ** 31), max: 2 ** 31 - 1 },
  { ArrayType: Float64Array, min: -Infinity, max: Infinity },
];

export type Column = Uint8Array | Uint16Array | Int16Array | Int32Array | Float64Array;
export type CellHeader = Record<(typeof CELL_FIELDS)[number], number>;
export type CellColumns<Values = Column> = Record<(typeof COLUMN_NAMES)[number], Values>;

export interface CellContent<Values = Column> {
  header: CellHeader;
  columns: CellColumns<Values>;
}

export interface GraphFileContent {
  /** Landmark costs are comparable only between files that share this value. 0 in a cell's own file. */
  landmarkVersion: number;
  recordCount: number;
  strings: string[];
  cells: CellContent<ArrayLike<number>>[];
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** Concatenates `parts` in the smallest type that holds their values. */
function packColumn(parts: readonly ArrayLike<number>[]): Column {
  let [min, max, length] = [0, 0, 0];
  for (const part of parts) {
    length += part.length;
    for (let index = 0; index < part.length; index++) {
      min = Math.min(min, part[index]!);
      max = Math.max(max, part[index]!);
    }
  }
  const column = new (COLUMN_TYPES.find((type) => min >= type.min && max <= type.max)!.ArrayType)(length);
  let offset = 0;
  for (const part of parts) {
    column.set(part, offset);
    offset += part.length;
  }
  return column;
}

/** Each column is stored once for all cells, because similar values compress better together. */
export function encodeGraphFile({
  landmarkVersion,
  recordCount,
  strings,
  cells,
}: GraphFileContent): Uint8Array {
  const encodedStrings = strings.map((text) => strToU8(text));
  let stringOffset = 0;
  const columns = [
    cells.flatMap(({ header, columns }) => [
      CELL_FIELDS.map((field) => header[field]),
      COLUMN_NAMES.map((name) => columns[name].length),
    ]),
    [[0], encodedStrings.map((bytes) => (stringOffset += bytes.length))],
    encodedStrings,
    ...COLUMN_NAMES.map((name) => cells.map((cell) => cell.columns[name])),
  ].map(packColumn);
  const directory = new Uint32Array([
    FORMAT_VERSION,
    landmarkVersion,
    recordCount,
    columns.length,
    ...columns.flatMap((column) => [
      COLUMN_TYPES.findIndex(({ ArrayType }) => column instanceof ArrayType),
      column.length,
    ]),
  ]);
  const arrays = [directory, ...columns];
  const bytes = new Uint8Array(arrays.reduce((sum, array) => sum + alignOffset(array.byteLength), 0));
  let offset = 0;
  for (const array of arrays) {
    bytes.set(new Uint8Array(array.buffer), offset);
    offset += alignOffset(array.byteLength);
  }
  return bytes;
}

export class GraphFile {
  private readonly records: (RoadRecord | undefined)[];
  private readonly strings = new Map<number, string>();

  private constructor(
    readonly landmarkVersion: number,
    readonly recordCount: number,
    private readonly columns: Column[],
  ) {
    this.records = new Array(recordCount);
  }

  /** Null for a file of another format version. */
  static decode(bytes: Uint8Array): GraphFile | null {
    const aligned = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
    const buffer = aligned.buffer as ArrayBuffer;
    const header = new Uint32Array(buffer, aligned.byteOffset, 4);
    const [formatVersion, landmarkVersion = 0, recordCount = 0, columnCount = 0] = header;
    if (formatVersion !== FORMAT_VERSION) return null;
    const entries = new Uint32Array(buffer, header.byteOffset + header.byteLength, columnCount * 2);
    let offset = entries.byteOffset + entries.byteLength;
    const columns = Array.from({ length: columnCount }, (_value, index) => {
      const column = new COLUMN_TYPES[entries[index * 2]!]!.ArrayType(buffer, offset, entries[index * 2 + 1]);
      offset += alignOffset(column.byteLength);
      return column;
    });
    return new GraphFile(landmarkVersion, recordCount, columns);
  }

  findCell(cellId: number): CellContent | null {
    const table = this.columns[0]!;
    const rowLength = CELL_FIELDS.length + COLUMN_NAMES.length;
    let row = 0;
    while (row < table.length && table[row] !== cellId) row += rowLength;
    if (row === table.length) return null;
    const fields = CELL_FIELDS.map((field, index) => [field, table[row + index]]);
    const columns = COLUMN_NAMES.map((name, index) => {
      const lengthIndex = row + CELL_FIELDS.length + index;
      let start = 0;
      for (let earlierIndex = lengthIndex - rowLength; earlierIndex > 0; earlierIndex -= rowLength)
        start += table[earlierIndex]!;
      return [
        name,
        this.columns.at(index - COLUMN_NAMES.length)!.subarray(start, start + table[lengthIndex]!),
      ];
    });
    return { header: Object.fromEntries(fields), columns: Object.fromEntries(columns) };
  }

  readString(index: number): string {
    let text = this.strings.get(index);
    if (text === undefined) {
      const [offsets, bytes] = [this.columns[1]!, this.columns[2] as Uint8Array];
      this.strings.set(index, (text = strFromU8(bytes.subarray(offsets[index], offsets[index + 1]))));
    }
    return text;
  }

  readRecord(index: number): RoadRecord {
    return (this.records[index] ??= JSON.parse(this.readString(index)) as RoadRecord);
  }
}
