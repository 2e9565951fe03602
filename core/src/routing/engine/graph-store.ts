import type { CellId } from '../../offline/cells';
import { GraphCell } from './graph-cell';
import { GraphFile } from './graph-format';
import { getBackboneFileId, getCellFileId, type RoutingData } from './routing-data';

/** Counted for each cached file besides its bytes, so that absent files are evicted too. */
const ENTRY_OVERHEAD_BYTES = 1000;

interface CacheEntry {
  file: GraphFile | null;
  cells: Map<CellId, GraphCell | null>;
  sizeBytes: number;
}

/** Reads graph files on demand, and keeps the most recently used up to `maxCacheBytes`. */
export class GraphStore {
  /** Least recently used first. */
  private readonly entries = new Map<string, CacheEntry>();
  private cacheBytes = 0;

  constructor(
    private readonly readGraphFile: RoutingData['readGraphFile'],
    private readonly maxCacheBytes: number,
  ) {}

  /** Every road of the cell, with exact shapes. */
  readDetailedCell(cellId: CellId): Promise<GraphCell | null> {
    return this.readCell(getCellFileId(cellId), cellId);
  }

  readBackboneCell(cellId: CellId): Promise<GraphCell | null> {
    return this.readCell(getBackboneFileId(cellId), cellId);
  }

  private async readCell(fileId: string, cellId: CellId): Promise<GraphCell | null> {
    const entry = this.entries.get(fileId) ?? (await this.readEntry(fileId));
    this.evictEntry(fileId);
    for (const oldestId of this.entries.keys()) {
      if (this.cacheBytes + entry.sizeBytes <= this.maxCacheBytes) break;
      this.evictEntry(oldestId);
    }
    this.entries.set(fileId, entry);
    this.cacheBytes += entry.sizeBytes;

    const { file, cells } = entry;
    if (file && !cells.has(cellId)) {
      const content = file.findCell(cellId);
      cells.set(cellId, content && new GraphCell(file, content.header, content.columns));
    }
    return cells.get(cellId) ?? null;
  }

  private async readEntry(fileId: string): Promise<CacheEntry> {
    const bytes = await this.readGraphFile(fileId);
    const sizeBytes = (bytes?.length ?? 0) + ENTRY_OVERHEAD_BYTES;
    return { file: bytes && GraphFile.decode(bytes), cells: new Map(), sizeBytes };
  }

  private evictEntry(fileId: string): void {
    this.cacheBytes -= this.entries.get(fileId)?.sizeBytes ?? 0;
    this.entries.delete(fileId);
  }
}
