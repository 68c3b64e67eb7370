/** Trusted markup. Only the `html` and `css` tags create it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** Strings are escaped; `false` and `undefined` render nothing. */
export type HtmlContent =
  Markup | string | number | false | undefined | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false || content === undefined) {
    return '';
  }
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, match => `&#${match.charCodeAt(0)};`);
  }
  return Array.isArray(content)
    ? content.map(renderContent).join('')
    : content.toString();
}

/** Template tag that escapes every interpolated value that is not `Markup`. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlContent[]
): Markup {
  return new Markup(
    literals
      .map((literal, index) => literal + renderContent(values[index]))
      .join(''),
  );
}

/** The same tag under the name that makes Prettier format a style sheet. */
export const css = html;
