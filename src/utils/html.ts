/** Markup that `html` inserts unchanged. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | null | undefined | false;

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated string, and omits null, undefined and false. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + toMarkup(values[index])).join('') };
}
