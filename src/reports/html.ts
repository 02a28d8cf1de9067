import escape from 'lodash/escape';

/** Markup that is safe to insert. A plain string is text, and is always escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null and false render nothing. */
export type HtmlContent = Html | string | number | null | false | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === null || content === false ? '' : escape(String(content));
}

/** A template tag that escapes each interpolated value, unless that value is Html. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeContent(values[index] ?? null)).join(''),
  );
}
