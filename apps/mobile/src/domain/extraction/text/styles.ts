import { createListCounter } from './listMarkers';
import type { Style } from './setting';
import type { Attributes, Element } from '../markup/elements';

const HIDING_STYLE =
  /(?:^|;)\s*(?:display\s*:\s*none|visibility\s*:\s*(?:hidden|collapse))\s*(?:!|;|$)/i;

/** By the element's own markup. Style sheets are never loaded, so a class hides nothing. */
export function isHiding({ name, role }: Element, { hidden, style, open }: Attributes): boolean {
  return (
    hidden !== undefined ||
    role === 'unshown' ||
    (style !== undefined && HIDING_STYLE.test(style)) ||
    (name === 'dialog' && open === undefined)
  );
}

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
