export const ROOT = 0;
/** No edge leads to the root, so its number also means "no such node". */
export const NONE = 0;

const HAS_VALUES = 1 << 16;
const HAS_FORKS = 1 << 17;
const CODE = 0xffff;

/** A node with a fork on a Latin letter has a row of children, one for each letter from `a`. */
const LETTER_A = 0x61;
const ROW_SIZE = 26;

const hashOf = (node: number, code: number): number => Math.imul(Math.imul(node, 0x10001) ^ code, 0x9e3779b1);
const bitOf = (hash: number): number => 1 << ((hash >>> 8) & 7);
const isLatin = (code: number): boolean => (code - LETTER_A) >>> 0 < ROW_SIZE;

/**
 * A trie over UTF-16 units in typed arrays, where a step costs the same at any size. Most nodes have one child, which
 * is the next node. Only forks need a row or the hash table, so a walk touches little memory.
 */
export class Trie<Value> {
  private readonly rootEdges = new Int32Array(0x10000);
  /** Two numbers for each node: its flags with the code that leads to the next node, and where its row starts. */
  private readonly nodes: Int32Array;
  /** The first row is empty, for nodes without one. */
  private rows = new Int32Array(ROW_SIZE * 64);
  private rowsEnd = ROW_SIZE;
  /** Open-addressed triples of parent, code and child. */
  private readonly forks: Int32Array;
  /** One bit for each of eight times as many hashes, which rules out most steps without a look at `forks`. */
  private readonly forkBits: Uint8Array;
  private readonly shift: number;
  private readonly firstChildren: Int32Array;
  private readonly nextSiblings: Int32Array;
  private readonly values: (readonly Value[])[] = [[]];

  constructor(items: readonly (readonly [key: string, value: Value])[]) {
    const mostNodes = items.reduce((sum, [key]) => sum + key.length, 1);
    // A key forks off at most once, and one of Latin letters needs no place in the table.
    const mostForks = items.filter(([key]) => /[^a-z]/.test(key)).length;
    const bits = Math.ceil(Math.log2(mostForks * 1.5 + 2));
    this.shift = 32 - bits;
    this.forks = new Int32Array(3 << bits);
    this.forkBits = new Uint8Array(1 << bits);
    this.nodes = new Int32Array(mostNodes * 2);
    this.firstChildren = new Int32Array(mostNodes);
    this.nextSiblings = new Int32Array(mostNodes);
    for (const [key, value] of items) this.insert(key, value);
  }

  child(node: number, code: number): number {
    if (node === ROOT) return this.rootEdges[code] ?? NONE;
    const flags = this.nodes[node * 2] ?? 0;
    if ((flags & CODE) === code) return node + 1;
    if (isLatin(code)) return this.rows[(this.nodes[node * 2 + 1] ?? 0) + code - LETTER_A] ?? NONE;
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

  hasChildren(node: number): boolean {
    return ((this.nodes[node * 2] ?? 0) & (CODE | HAS_FORKS)) !== 0;
  }

  hasValues(node: number): boolean {
    return ((this.nodes[node * 2] ?? 0) & HAS_VALUES) !== 0;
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
    this.values[node] = this.valuesAt(node).concat([value]);
  }

  private addChild(node: number, code: number): number {
    const child = this.values.push(this.valuesAt(ROOT)) - 1;
    if (node === ROOT) this.rootEdges[code] = child;
    else if (child === node + 1) this.mark(node, code);
    else this.addFork(node, code, child);
    this.nextSiblings[child] = this.firstChild(node);
    this.firstChildren[node] = child;
    return child;
  }

  private addFork(node: number, code: number, child: number): void {
    this.mark(node, HAS_FORKS);
    if (isLatin(code)) {
      const row = (this.nodes[node * 2 + 1] ||= this.addRow());
      this.rows[row + code - LETTER_A] = child;
      return;
    }
    const hash = hashOf(node, code);
    this.forkBits[hash >>> this.shift] = (this.forkBits[hash >>> this.shift] ?? 0) | bitOf(hash);
    this.forks.set([node, code, child], this.slot(node, code));
  }

  private addRow(): number {
    if (this.rowsEnd === this.rows.length) {
      const { rows } = this;
      this.rows = new Int32Array(rows.length * 2);
      this.rows.set(rows);
    }
    return (this.rowsEnd += ROW_SIZE) - ROW_SIZE;
  }

  private mark(node: number, flags: number): void {
    this.nodes[node * 2] = (this.nodes[node * 2] ?? 0) | flags;
  }
}
