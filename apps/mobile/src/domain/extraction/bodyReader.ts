import { Anchors } from './anchors';
import { createHintReader } from './article/hintReader';
import { PAGE, Regions } from './article/regions';
import { ClueCollector, MAX_CLUE_LENGTH } from './clues';
import type { Attributes, Element } from './markup/elements';
import { OpenElements } from './markup/openElements';
import type { Clue } from './page';
import type { BlockList } from './text/blockList';
import { Flows } from './text/flows';
import type { Label } from './text/label';
import { BULLET } from './text/listMarkers';
import { isNotation, type Notation } from './text/notations';
import { pictureText } from './text/pictures';
import { PLAIN, type Setting } from './text/setting';
import { asStyled, isHiding, keepsItsPlace, styleInside } from './text/styles';

/** An open element's setting, and what has to be finished when it ends. */
type State = Setting & {
  /** It is an inline element that hides its content, though its parent does not. */
  readonly startsHiding: boolean;
  notation: Notation | null;
  clue: Label | null;
};

const TABLE_PARTS = new Set(['table', 'rows', 'row', 'cell']);

/** Reads the elements and text that make up what a page shows. */
export class BodyReader {
  readonly anchors = new Anchors();
  private readonly flows = new Flows();
  private readonly clues = new ClueCollector();
  private readonly readHints = createHintReader();
  private readonly elements = new OpenElements<State>(
    { enter: this.enter.bind(this), leave: this.leave.bind(this) },
    {
      style: PLAIN,
      region: PAGE,
      blockRegion: PAGE,
      startsHiding: false,
      notation: null,
      clue: null,
    }
  );
  private readonly regions = new Regions();
  private isAfterFormula = false;
  private inReadingBracket = false;
  private lastClasses: string | undefined;

  open(element: Element, attributes: Attributes): void {
    if (element.role !== 'inline') return this.elements.open(element, attributes);
    // Word processors cut a number into like spans. Unlike ones hold different numbers.
    if (attributes.class && attributes.class !== this.lastClasses) {
      this.flows.endNumber(this.elements.state);
    }
    this.lastClasses = attributes.class;
    this.elements.open(asStyled(element, attributes), attributes);
  }

  close(element: Element): void {
    // A link's text ends here even if its element cannot.
    if (element.role === 'link') this.anchors.close();
    if (this.elements.close(element)) return;
    const { state } = this.elements;
    if (element.name === 'p') this.flows.endBlock(state);
    if (element.role === 'break') this.flows.of(state).breakLine(state);
  }

  text(text: string): void {
    if (this.inReadingBracket) return;
    const { state } = this.elements;
    if (this.isAfterFormula) this.isAfterFormula = text.trim() === '';
    this.flows.write(text, state);
  }

  finish(): { blocks: BlockList; clues: Clue[] } {
    this.anchors.close();
    this.elements.closeAll();
    const blocks = this.flows.finish();
    return { blocks, clues: this.clues.finish(blocks.drafts.length) };
  }

  /** A picture has no content, so it needs no state of its own. */
  private passPicture(element: Element, attributes: Attributes, outer: State): State {
    const text = this.isAfterFormula ? '' : pictureText(attributes);
    this.isAfterFormula = false;
    this.flows.endNumber(outer);
    this.flows.of(outer).writer.origin.picture = outer.blockRegion;
    this.anchors.addPicture(attributes);
    if (text !== '' && !isHiding(element, attributes)) this.flows.write(text, outer);
    return outer;
  }

  /**
   * Pages give a formula twice: as MathML, often hidden, and then as a picture or as loose
   * characters for the eye only. The MathML is the one that keeps its meaning.
   */
  private isHidden(element: Element, attributes: Attributes, outer: State): boolean {
    if (outer.style.isHidden) return !(outer.startsHiding && element.name === 'math');
    return (
      (this.isAfterFormula && attributes['aria-hidden'] === 'true') || isHiding(element, attributes)
    );
  }

  private enter(element: Element, attributes: Attributes, outer: State): State {
    const { isBlock, role } = element;
    if (role === 'image') return this.passPicture(element, attributes, outer);
    // In code, a class such as "comment" is for colouring.
    const isMute = outer.style.kind === 'preformatted' || this.regions.isFull;
    const hints = isMute ? 0 : this.readHints(element, attributes);
    const isHidden = this.isHidden(element, attributes, outer);
    const isClue = this.clues.wants(element, attributes, hints);
    this.isAfterFormula = false;
    const changesHiding = isHidden !== outer.style.isHidden;
    if (role === 'inline' && hints === 0 && !changesHiding && !isClue) return outer;

    const region =
      isBlock || hints !== 0
        ? this.regions.open(outer.region, element.name, hints, attributes.class)
        : outer.region;
    const style = role === 'block' ? outer.style : styleInside(element, attributes, outer.style);
    const state: State = {
      style: changesHiding ? { ...style, isHidden } : style,
      region,
      blockRegion: isBlock ? region : outer.blockRegion,
      startsHiding: changesHiding && isHidden && !isBlock,
      notation: null,
      clue: null,
    };
    this.passEdge(element, state, outer);
    if (role !== 'inline' && role !== 'block') this.start(element, attributes, state, outer);
    if (isClue) {
      state.clue = this.flows.of(state).openLabel(MAX_CLUE_LENGTH);
      this.clues.open(element, attributes, state, state.clue);
    }
    return state;
  }

  private start(element: Element, attributes: Attributes, state: State, outer: State): void {
    const flow = this.flows.of(state);
    switch (element.role) {
      case 'break':
        return flow.breakLine(state);
      case 'readingBracket':
        this.inReadingBracket = true;
        return;
      case 'item':
        // An item that is hidden in a visible list takes no number.
        flow.writer.marker = this.around(state, outer).style.list?.nextMarker(attributes) ?? BULLET;
        return;
      case 'link':
        flow.noteLink();
        this.anchors.close();
        break;
      case 'cell':
        if (state.style.isHidden && !outer.style.isHidden && keepsItsPlace(attributes)) {
          const { tables } = this.flows.of(outer);
          tables.enter(element, attributes, state.region);
          tables.leave(element);
        }
        break;
      case 'table':
        this.anchors.tableDepth++;
    }
    if (TABLE_PARTS.has(element.role)) flow.tables.enter(element, attributes, state.region);
    if (isNotation(element, attributes))
      state.notation = this.flows.openNotation(element, attributes, state);
    if (element.role === 'link') this.anchors.open(attributes, flow);
  }

  private leave(element: Element, state: State, outer: State): void {
    if (state === outer) return;
    const { role } = element;
    if (role === 'block' && !state.clue) return this.passEdge(element, state, outer);
    const flow = this.flows.of(state);
    if (state.clue) {
      flow.closeLabel(state.clue);
      this.clues.close();
    }
    if (state.notation) {
      if (role === 'link') this.anchors.close();
      flow.closeNotation(state.notation, state);
      this.isAfterFormula = element.name === 'math';
    }
    this.passEdge(element, state, outer);
    if (role === 'readingBracket') this.inReadingBracket = false;
    if (role === 'item') flow.writer.marker = null;
    if (!element.isBlock || !TABLE_PARTS.has(role)) return;
    flow.tables.leave(element);
    if (role !== 'table') return;
    this.anchors.tableDepth--;
    this.flows.endBlock(this.around(state, outer));
  }

  /** What the start or end of an element does to the text on both sides of it. */
  private passEdge(element: Element, state: State, outer: State): void {
    if (element.isBlock) {
      if (element.role === 'cell') this.anchors.passCellEdge();
      this.flows.endBlock(this.around(state, outer));
    } else if (element.role === 'box' || state.startsHiding) {
      this.flows.of(state).space(state);
    } else if (state.style.revision !== outer.style.revision) {
      this.flows.of(state).interrupt(this.around(state, outer));
    } else if (element.role !== 'index') {
      this.flows.endNumber(state);
    }
  }

  /** The setting just outside an element, in the element's own flow. */
  private around(state: State, outer: State): Setting {
    const { isHidden } = state.style;
    return isHidden === outer.style.isHidden ? outer : { ...outer, style: { ...PLAIN, isHidden } };
  }
}
