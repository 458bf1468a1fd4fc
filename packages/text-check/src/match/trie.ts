export const ROOT = 0;
/** No edge leads to the root, so its number also means "no such node". */
export const NONE = 0;

/** A trie over UTF-16 units whose edges lie in one open-addressed table: a step costs the same at any size. */
export class Trie<Value> {
  /** Triples of parent, code and child. */
  private readonly edges: Int32Array;
  private readonly shift: number;
  private readonly rootEdges = new Int32Array(0x10000);
  /** For each node, one bit for each edge's code modulo 32, which rules out most steps without a look at the table. */
  private readonly edgeBits: Int32Array;
  private readonly firstChildren: Int32Array;
  private readonly nextSiblings: Int32Array;
  private readonly values: (Value[] | null)[] = [null];

  constructor(items: readonly (readonly [key: string, value: Value])[]) {
    const mostNodes = countNodes(items.map(([key]) => key));
    const bits = Math.ceil(Math.log2(mostNodes * 2));
    this.shift = 32 - bits;
    this.edges = new Int32Array(3 << bits);
    this.edgeBits = new Int32Array(mostNodes);
    this.firstChildren = new Int32Array(mostNodes);
    this.nextSiblings = new Int32Array(mostNodes);
    for (const [key, value] of items) this.insert(key, value);
  }

  child(node: number, code: number): number {
    if (node === ROOT) return this.rootEdges[code] ?? NONE;
    if (((this.edgeBits[node] ?? 0) & (1 << code)) === 0) return NONE;
    return this.edges[this.slot(node, code) + 2] ?? NONE;
  }

  firstChild(node: number): number {
    return this.firstChildren[node] ?? NONE;
  }

  nextSibling(node: number): number {
    return this.nextSiblings[node] ?? NONE;
  }

  valuesAt(node: number): Value[] | null {
    return this.values[node] ?? null;
  }

  /** Where this edge is, or the free place where it would go. */
  private slot(node: number, code: number): number {
    const { edges } = this;
    let slot = (Math.imul(Math.imul(node, 0x10001) ^ code, 0x9e3779b1) >>> this.shift) * 3;
    while (edges[slot + 2] !== NONE && (edges[slot] !== node || edges[slot + 1] !== code)) {
      slot = slot + 3 === edges.length ? 0 : slot + 3;
    }
    return slot;
  }

  private insert(key: string, value: Value): void {
    let node = ROOT;
    for (let at = 0; at < key.length; at++) {
      const code = key.charCodeAt(at);
      node = this.child(node, code) || this.addChild(node, code);
    }
    (this.values[node] ??= []).push(value);
  }

  private addChild(node: number, code: number): number {
    const child = this.values.push(null) - 1;
    if (node === ROOT) this.rootEdges[code] = child;
    else this.edges.set([node, code, child], this.slot(node, code));
    this.edgeBits[node] = (this.edgeBits[node] ?? 0) | (1 << code);
    this.nextSiblings[child] = this.firstChild(node);
    this.firstChildren[node] = child;
    return child;
  }
}

/** Each key, in sorted order, adds a node for every unit past what it shares with the key before it. */
function countNodes(keys: string[]): number {
  let nodes = 1;
  let previous = '';
  for (const key of keys.sort()) {
    let shared = 0;
    while (shared < key.length && key[shared] === previous[shared]) shared++;
    nodes += key.length - shared;
    previous = key;
  }
  return nodes;
}
