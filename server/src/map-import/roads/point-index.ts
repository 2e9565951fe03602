import Flatbush from 'flatbush';
import type { Point } from '../../road-network/projected-line';

/** A spatial index that, unlike Flatbush, can be empty. */
export class PointIndex<Item extends Point> {
  private readonly tree: Flatbush | null;

  constructor(private readonly items: readonly Item[]) {
    this.tree = items.length > 0 ? new Flatbush(items.length) : null;
    for (const { x, y } of items) this.tree?.add(x, y);
    this.tree?.finish();
  }

  findNearest({ x, y }: Point): Item | undefined {
    return this.items[this.tree?.neighbors(x, y, 1)[0] ?? -1];
  }

  /** The items within the envelope of `points`, expanded by `margin`. */
  listAround(points: readonly Point[], margin: number): Item[] {
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { x, y } of points) {
      minX = Math.min(minX, x - margin);
      minY = Math.min(minY, y - margin);
      maxX = Math.max(maxX, x + margin);
      maxY = Math.max(maxY, y + margin);
    }
    return this.tree?.search(minX, minY, maxX, maxY).map((index) => this.items[index]!) ?? [];
  }
}
