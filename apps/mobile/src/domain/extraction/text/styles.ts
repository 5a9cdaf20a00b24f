import { createListCounter } from './listMarkers';
import type { Style } from './setting';
import type { Attributes, Element } from '../markup/elements';

const HIDING_STYLE =
  /(?:^|;)\s*(?:display\s*:\s*none|visibility\s*:\s*(?:hidden|collapse))\s*(?:!|;|$)/i;
const WITHOUT_BOX = /display\s*:\s*none/i;

/** What a `<span>` stands for, by an inline style or by a class that is named after its effect. */
const STAND_INS: readonly (readonly [RegExp, Partial<Element>])[] = [
  [/vertical-align\s*:\s*super|(?:^| )sup(?:erscript)?(?: |$)/i, { role: 'index', name: 'sup' }],
  [/vertical-align\s*:\s*sub|(?:^| )subscript(?: |$)/i, { role: 'index', name: 'sub' }],
  [
    /text-decoration[-:\w ]{0,40}line-through|(?:^| )(?:line-|strike-?)through(?: |$)/i,
    { role: 'deleted' },
  ],
  [/(?:^| )sort-?key(?: |$)/i, { role: 'unshown' }],
];
const MAY_STAND_IN = /su[bp]|through|sort/i;

function standInFor(written: string | undefined): Partial<Element> | undefined {
  if (written === undefined || !MAY_STAND_IN.test(written)) return undefined;
  return STAND_INS.find(([pattern]) => pattern.test(written))?.[1];
}

/** Editors write `<span style="vertical-align: super">` where they mean `<sup>`, and the like. */
export function asStyled(element: Element, attributes: Attributes): Element {
  const standIn = standInFor(attributes.style) ?? standInFor(attributes.class);
  return standIn ? { ...element, ...standIn } : element;
}

/** By the element's own markup. Style sheets are never loaded. */
export function isHiding({ name, role }: Element, { hidden, style, open }: Attributes): boolean {
  return (
    // Text that is hidden until found is only folded away, like that of `<details>`.
    (hidden !== undefined && hidden !== 'until-found') ||
    role === 'unshown' ||
    (style !== undefined && HIDING_STYLE.test(style)) ||
    (name === 'dialog' && open === undefined)
  );
}

/** Of an element that is hiding: `visibility` leaves a blank where it stands. */
export const keepsItsPlace = ({ hidden, style = '' }: Attributes): boolean =>
  hidden === undefined && !WITHOUT_BOX.test(style);

/** The style of the text inside an element, whether it is hidden aside. */
export function styleInside(element: Element, attributes: Attributes, outer: Style): Style {
  const { role, name } = element;
  if (role === 'deleted' || role === 'inserted') return { ...outer, revision: role };
  if (!element.isBlock || outer.kind === 'preformatted') return outer;
  switch (role) {
    case 'heading':
      return { ...outer, kind: role, rank: Number(name[1]) };
    case 'list':
      return { ...outer, list: createListCounter(element, attributes, outer.list) };
    case 'item':
    case 'quotation':
    case 'preformatted':
      return { ...outer, kind: role };
    default:
      return outer;
  }
}
