import { type Attributes, type Element, familyOf, UNKNOWN } from './elements';

/** Each element is given a state on the way in, and hands it back on the way out. */
export type Visitor<State> = Readonly<{
  enter: (element: Element, attributes: Attributes, outer: State) => State;
  leave: (element: Element, state: State, outer: State) => void;
}>;

type Frame<State> = {
  readonly element: Element;
  readonly state: State;
  readonly parent: Frame<State> | null;
  /** The next open element of its family, going outwards. */
  readonly relative: Frame<State> | undefined;
  readonly depth: number;
  /** The depth of the nearest block, and of the nearest table or cell, itself included. */
  readonly blockDepth: number;
  readonly wallDepth: number;
  /** Its end tag came while a block inside it was open, so it ends when that block does. */
  isEnding: boolean;
};

/** Deeper elements are entered and left at once, as if empty. Browsers stop nesting at 512. */
const MAX_DEPTH = 2048;

type ImpliedEnd = Readonly<{ ends: readonly number[]; inside: readonly number[] }>;

const families = (names: string): number[] => names.split(' ').map(familyOf);

/** The end tags that HTML lets a page leave out: what opens, what it ends, and inside what. */
const IMPLIED_ENDS = new Map<number, ImpliedEnd>(
  (
    [
      ['li', 'li', 'ul ol menu dir td'],
      ['dd dt', 'dd dt', 'dl td'],
      ['td', 'td caption', 'table'],
      ['tr', 'tr td caption', 'table'],
      ['tbody tfoot thead', 'tbody tfoot thead tr td caption', 'table'],
      ['optgroup option', 'option', 'select datalist td'],
      ['rb rp rt', 'rb rp rt', 'ruby td'],
      ['button', 'button', 'td'],
      ['a', 'a', 'td'],
    ] as const
  ).flatMap(([opened, ends, inside]) =>
    families(opened).map((family) => [family, { ends: families(ends), inside: families(inside) }])
  )
);
const PARAGRAPH = familyOf('p');
const TABLE = familyOf('table');
const TABLE_PARTS = ['table', 'rows', 'row', 'cell'];

/**
 * Pairs start and end tags much as a browser does, each in constant time. It builds no tree, so a
 * closed element costs nothing.
 */
export class OpenElements<State> {
  private top: Frame<State>;
  /** By family. */
  private readonly innermost: (Frame<State> | undefined)[] = [];

  constructor(
    private readonly visitor: Visitor<State>,
    /** The state of the innermost open element. */
    public state: State
  ) {
    this.top = {
      element: UNKNOWN,
      state,
      parent: null,
      relative: undefined,
      depth: 0,
      blockDepth: 0,
      wallDepth: 0,
      isEnding: false,
    };
  }

  open(element: Element, attributes: Attributes): void {
    if (element.isBlock || IMPLIED_ENDS.has(element.family)) this.endImplied(element);
    const parent = this.top;
    const state = this.visitor.enter(element, attributes, parent.state);
    if (element.isVoid || parent.depth === MAX_DEPTH) {
      return this.visitor.leave(element, state, parent.state);
    }
    const depth = parent.depth + 1;
    const isWall = element.family === TABLE || (element.role === 'cell' && parent.wallDepth > 0);
    this.state = state;
    this.top = this.innermost[element.family] = {
      element,
      state,
      parent,
      relative: this.innermost[element.family],
      depth,
      blockDepth: element.isBlock ? depth : parent.blockDepth,
      wallDepth: isWall ? depth : parent.wallDepth,
      isEnding: false,
    };
  }

  /** False if no such element is open within reach. */
  close(element: Element): boolean {
    const frame = this.innermost[element.family];
    if (frame === undefined) return false;
    if (frame !== this.top) {
      const reach = TABLE_PARTS.includes(element.role) ? this.depthOf(TABLE) : this.top.wallDepth;
      if (frame.depth < reach) return false;
    }
    this.end(frame);
    return true;
  }

  closeAll(): void {
    this.popTo(1);
  }

  private depthOf(family: number): number {
    return this.innermost[family]?.depth ?? 0;
  }

  private endImplied(element: Element): void {
    const paragraph = this.innermost[PARAGRAPH];
    if (paragraph && element.isBlock && paragraph.depth > this.top.wallDepth) this.end(paragraph);
    if (element.role === 'heading' && this.top.element.role === 'heading') this.end(this.top);
    const implied = IMPLIED_ENDS.get(element.family);
    if (implied === undefined) return;
    for (const family of implied.ends) {
      const frame = this.innermost[family];
      if (frame && implied.inside.every((outer) => this.depthOf(outer) < frame.depth)) {
        this.end(frame);
      }
    }
  }

  private end(frame: Frame<State>): void {
    const { element } = frame;
    const takesBlocksWithIt = element.isBlock ? element.name !== 'form' : element.role === 'box';
    if (takesBlocksWithIt || frame.depth >= this.top.blockDepth) return this.popTo(frame.depth);
    frame.isEnding = true;
    this.innermost[element.family] = frame.relative;
  }

  private popTo(depth: number): void {
    for (let frame = this.top; frame.parent && (frame.depth >= depth || frame.isEnding);) {
      if (!frame.isEnding) this.innermost[frame.element.family] = frame.relative;
      this.visitor.leave(frame.element, frame.state, frame.parent.state);
      frame = this.top = frame.parent;
    }
    this.state = this.top.state;
  }
}
