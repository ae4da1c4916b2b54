import { escape } from 'html-escaper';

/** Text that is HTML already. Any other text that goes into a page is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  return content ? content.map(render).join('') : '';
}

/** A template whose values stay text. As in JSX, lists are joined and `false` or null is left out. */
export const html = (pieces: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(pieces.map((piece, index) => piece + render(values[index])).join(''));
