export const ROOT = 0;
/** No edge leads to the root, so its number also means "no such node". */
export const NONE = 0;

/** A node is four numbers. The first has a bit for each Latin letter that leads on, and above them the flags. */
const NODE_SIZE = 4;
const FIRST_CHILD = 1;
const END_OF_CHILDREN = 2;
/** A bit for the low five bits of every other code that leads on, which rules out most steps without a search. */
const OTHER_CODES = 3;

const LETTER_A = 0x61;
const LETTERS = 26;
const HAS_VALUES = 1 << LETTERS;
const LABEL_SHIFT = LETTERS + 1;
/** Among this many children, reading each is quicker than halving. */
const FEW = 12;

const isLatin = (code: number): boolean => (code - LETTER_A) >>> 0 < LETTERS;

function countBits(bits: number): number {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

interface Keyed {
  key: string;
}

/** The values from `from` to `to` of a sorted list, whose keys all go on with `code`. */
interface Branch {
  code: number;
  from: number;
  to: number;
}

/**
 * A trie over UTF-16 units in typed arrays. A node's children lie side by side, Latin letters first, and close to
 * their own children, since a walk's time goes on the memory that it touches.
 */
export class Trie<Value extends Keyed> {
  private readonly rootEdges = new Int32Array(0x10000);
  private readonly nodes: Int32Array;
  /** The code that leads to each node. */
  private readonly codes: Uint16Array;
  private readonly values: (readonly Value[] | undefined)[] = [undefined];

  /** `labelsOf` gives the bits, four at most, that a value adds to the node after some of its letters. */
  constructor(
    values: readonly Value[],
    private readonly labelsOf: (value: Value, letters: number) => number,
  ) {
    const mostNodes = values.reduce((sum, { key }) => sum + key.length, 1);
    this.nodes = new Int32Array(mostNodes * NODE_SIZE);
    this.codes = new Uint16Array(mostNodes);
    const sorted = [...values].sort((a, b) => (a.key < b.key ? -1 : +(a.key > b.key)));
    this.fill(ROOT, 0, sorted, 0, sorted.length);
    this.nodes = this.nodes.slice(0, this.values.length * NODE_SIZE);
    for (let child = this.firstChild(ROOT); child < this.endOfChildren(ROOT); child++)
      this.rootEdges[this.codes[child] ?? 0] = child;
  }

  child(node: number, code: number): number {
    const { nodes } = this;
    const at = node * NODE_SIZE;
    if (isLatin(code)) {
      const letters = nodes[at] ?? 0;
      const bit = 1 << (code - LETTER_A);
      return (letters & bit) === 0 ? NONE : (nodes[at + FIRST_CHILD] ?? 0) + countBits(letters & (bit - 1));
    }
    if (node === ROOT) return this.rootEdges[code] ?? NONE;
    return ((nodes[at + OTHER_CODES] ?? 0) & (1 << code)) === 0 ? NONE : this.search(node, code);
  }

  firstChild(node: number): number {
    return this.nodes[node * NODE_SIZE + FIRST_CHILD] ?? 0;
  }

  endOfChildren(node: number): number {
    return this.nodes[node * NODE_SIZE + END_OF_CHILDREN] ?? 0;
  }

  hasValues(node: number): boolean {
    return ((this.nodes[node * NODE_SIZE] ?? 0) & HAS_VALUES) !== 0;
  }

  valuesAt(node: number): readonly Value[] {
    return this.values[node] ?? [];
  }

  labelsAt(node: number): number {
    return (this.nodes[node * NODE_SIZE] ?? 0) >> LABEL_SHIFT;
  }

  private search(node: number, code: number): number {
    const { codes } = this;
    let low = this.firstChild(node) + countBits((this.nodes[node * NODE_SIZE] ?? 0) & (HAS_VALUES - 1));
    let high = this.endOfChildren(node);
    while (high - low > FEW) {
      const middle = (low + high) >> 1;
      if ((codes[middle] ?? 0) <= code) low = middle;
      else high = middle;
    }
    for (; low < high; low++) if (codes[low] === code) return low;
    return NONE;
  }

  /** Builds the node that the sorted values from `from` to `to` reach after `depth` letters, and all below it. */
  private fill(node: number, depth: number, sorted: readonly Value[], from: number, to: number): void {
    const ending: Value[] = [];
    const branches: Branch[] = [];
    let flags = 0;
    let others = 0;
    for (let index = from; index < to; index++) {
      const value = sorted[index] as Value;
      flags |= this.labelsOf(value, depth) << LABEL_SHIFT;
      if (value.key.length === depth) {
        ending.push(value);
        continue;
      }
      const code = value.key.charCodeAt(depth);
      const branch = branches[branches.length - 1];
      if (branch?.code === code) branch.to++;
      else branches.push({ code, from: index, to: index + 1 });
      if (isLatin(code)) flags |= 1 << (code - LETTER_A);
      else others |= 1 << code;
    }
    if (branches.length > 1) branches.sort((a, b) => +isLatin(b.code) - +isLatin(a.code) || a.code - b.code);

    const first = this.values.length;
    for (const { code } of branches) this.codes[this.values.push(undefined) - 1] = code;
    if (ending.length > 0) this.values[node] = ending.slice();
    const at = node * NODE_SIZE;
    this.nodes[at] = ending.length > 0 ? flags | HAS_VALUES : flags;
    this.nodes[at + FIRST_CHILD] = first;
    this.nodes[at + END_OF_CHILDREN] = first + branches.length;
    this.nodes[at + OTHER_CODES] = others;
    branches.forEach((branch, index) => this.fill(first + index, depth + 1, sorted, branch.from, branch.to));
  }
}
