export const ROOT = 0;
/** No edge leads to the root, so its number also means "no such node". */
export const NONE = 0;

const HAS_VALUES = 1 << 16;
const HAS_FORKS = 1 << 17;
const CODE = 0xffff;

/**
 * A trie over UTF-16 units in typed arrays, where a step costs the same at any size. Most nodes have one child, which
 * is the next node; only forks need the hash table, so it stays small enough for the processor's cache.
 */
export class Trie<Value> {
  private readonly rootEdges = new Int32Array(0x10000);
  /** For each node, its flags and the code that leads from it to the next node, if that is its child. */
  private readonly nodes: Int32Array;
  /** Open-addressed triples of parent, code and child. */
  private readonly forks: Int32Array;
  /** One bit for each of eight times as many hashes, which rules out most steps without a look at `forks`. */
  private readonly forkBits: Uint8Array;
  private readonly shift: number;
  private readonly firstChildren: Int32Array;
  private readonly nextSiblings: Int32Array;
  private readonly values: (Value[] | null)[] = [null];

  constructor(items: readonly (readonly [key: string, value: Value])[]) {
    const mostNodes = items.reduce((sum, [key]) => sum + key.length, 1);
    // A key forks off at most once.
    const bits = Math.ceil(Math.log2(items.length * 1.25 + 2));
    this.shift = 32 - bits;
    this.forks = new Int32Array(3 << bits);
    this.forkBits = new Uint8Array(1 << bits);
    this.nodes = new Int32Array(mostNodes);
    this.firstChildren = new Int32Array(mostNodes);
    this.nextSiblings = new Int32Array(mostNodes);
    for (const [key, value] of items) this.insert(key, value);
  }

  child(node: number, code: number): number {
    if (node === ROOT) return this.rootEdges[code] ?? NONE;
    const flags = this.nodes[node] ?? 0;
    if ((flags & CODE) === code) return node + 1;
    if ((flags & HAS_FORKS) === 0) return NONE;
    const hash = hashOf(node, code);
    if (((this.forkBits[hash >>> this.shift] ?? 0) & bitOf(hash)) === 0) return NONE;
    return this.forks[this.slot(node, code) + 2] ?? NONE;
  }

  firstChild(node: number): number {
    return this.firstChildren[node] ?? NONE;
  }

  nextSibling(node: number): number {
    return this.nextSiblings[node] ?? NONE;
  }

  hasValues(node: number): boolean {
    return ((this.nodes[node] ?? 0) & HAS_VALUES) !== 0;
  }

  valuesAt(node: number): readonly Value[] {
    return this.values[node] ?? [];
  }

  /** Where this fork is, or the free place where it would go. */
  private slot(node: number, code: number): number {
    const { forks } = this;
    let slot = (hashOf(node, code) >>> this.shift) * 3;
    while (forks[slot + 2] !== NONE && (forks[slot] !== node || forks[slot + 1] !== code)) {
      slot = slot + 3 === forks.length ? 0 : slot + 3;
    }
    return slot;
  }

  private insert(key: string, value: Value): void {
    let node = ROOT;
    for (let at = 0; at < key.length; at++) {
      const code = key.charCodeAt(at);
      node = this.child(node, code) || this.addChild(node, code);
    }
    this.mark(node, HAS_VALUES);
    (this.values[node] ??= []).push(value);
  }

  private addChild(node: number, code: number): number {
    const child = this.values.push(null) - 1;
    if (node === ROOT) this.rootEdges[code] = child;
    else if (child === node + 1) this.mark(node, code);
    else {
      const hash = hashOf(node, code);
      this.mark(node, HAS_FORKS);
      this.forkBits[hash >>> this.shift] = (this.forkBits[hash >>> this.shift] ?? 0) | bitOf(hash);
      this.forks.set([node, code, child], this.slot(node, code));
    }
    this.nextSiblings[child] = this.firstChild(node);
    this.firstChildren[node] = child;
    return child;
  }

  private mark(node: number, flags: number): void {
    this.nodes[node] = (this.nodes[node] ?? 0) | flags;
  }
}

const hashOf = (node: number, code: number): number => Math.imul(Math.imul(node, 0x10001) ^ code, 0x9e3779b1);
const bitOf = (hash: number): number => 1 << ((hash >>> 8) & 7);
