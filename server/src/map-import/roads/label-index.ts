import type { Point } from '../../road-network/projected-line';

/** A label as a line segment with a thickness. */
export interface Label {
  center: Point;
  /** A unit vector. */
  direction: Point;
  halfLength: number;
  halfHeight: number;
  roadName?: string;
}

function overlapsLabel(first: Label, second: Label): boolean {
  const clearance = first.halfHeight + second.halfHeight;
  const stepCount = Math.ceil((2 * first.halfLength) / clearance);
  for (let step = -stepCount; step <= stepCount; step++) {
    const offset = (first.halfLength * step) / stepCount;
    const x = first.center.x + first.direction.x * offset - second.center.x;
    const y = first.center.y + first.direction.y * offset - second.center.y;
    const parallelDistance = Math.max(
      0,
      Math.abs(x * second.direction.x + y * second.direction.y) - second.halfLength,
    );
    if (parallelDistance ** 2 + (x * second.direction.y - y * second.direction.x) ** 2 < clearance ** 2)
      return true;
  }
  return false;
}

export function overlapsAny(label: Label, others: readonly Label[]): boolean {
  return others.some((other) => overlapsLabel(label, other));
}

/** The labels placed at one zoom, on a grid of their centres. */
export class LabelIndex {
  private readonly cells = new Map<number, Label[]>();

  constructor(private readonly cellSize: number) {}

  addLabel(label: Label): void {
    const key = this.getCellKey(label.center, 0, 0);
    if (!this.cells.get(key)?.push(label)) this.cells.set(key, [label]);
  }

  /** Includes every label whose centre is within `cellSize` of `point`. */
  listNear(point: Point): Label[] {
    const labels: Label[] = [];
    for (let column = -1; column <= 1; column++)
      for (let row = -1; row <= 1; row++)
        labels.push(...(this.cells.get(this.getCellKey(point, column, row)) ?? []));
    return labels;
  }

  private getCellKey({ x, y }: Point, columnOffset: number, rowOffset: number): number {
    return (
      (Math.floor(x / this.cellSize) + columnOffset) * 65_536 + Math.floor(y / this.cellSize) + rowOffset
    );
  }
}
