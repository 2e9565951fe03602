/** Union-find over the integers below `size`. The root of a set is its lowest member. */
export class DisjointSets {
  private readonly parents: Int32Array;

  constructor(size: number) {
    this.parents = new Int32Array(size).map((_value, index) => index);
  }

  findRoot(member: number): number {
    const { parents } = this;
    let root = member;
    while (parents[root] !== root) root = parents[root] = parents[parents[root]!]!;
    return root;
  }

  /** Returns false when `first` and `second` were already in one set. */
  mergeSets(first: number, second: number): boolean {
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    this.parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
    return firstRoot !== secondRoot;
  }
}
