import { escapeHtml } from '../../support/html';

/** Finished HTML. Any plain string that is put into `markup` is escaped. */
export type Markup = Readonly<{ html: string }>;

type Filling = string | number | Markup | false | null | readonly Filling[];

function render(filling: Filling): string {
  if (filling === false || filling === null) return '';
  if (typeof filling !== 'object') return escapeHtml(String(filling));
  return 'html' in filling ? filling.html : filling.map(render).join('');
}

export function markup(template: TemplateStringsArray, ...fillings: readonly Filling[]): Markup {
  let html = template[0] ?? '';
  fillings.forEach((filling, index) => (html += render(filling) + template[index + 1]));
  return { html };
}

export const row = (label: string, value: Filling): Markup =>
  markup`<tr><th scope="row">${label}</th><td>${value}</td></tr>\n`;

/** Text from a page or a user, isolated so that its direction cannot reorder its neighbours. */
export const quoted = (text: string): Markup => markup`<bdi>${text}</bdi>`;

/** An address fills its lines, so that a break after a hyphen is not mistaken for hyphenation. */
export const address = (url: string): Markup => markup`<span class="address">${url}</span>`;

export const code = (text: string): Markup => markup`<code>${text}</code>`;
