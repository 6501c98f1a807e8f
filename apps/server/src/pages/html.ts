import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` tag creates it. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every interpolated value that is not itself `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
