/** Markup that is already safe to insert. */
export class Markup {
  constructor(readonly text: string) {}
}

type Interpolation = string | Markup | Markup[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: Interpolation): string {
  if (typeof value === 'string') return escapeText(value);
  return value instanceof Markup ? value.text : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. The print web view would run a script. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  const parts = values.map((value, index) => renderValue(value) + literals[index + 1]);
  return new Markup(literals[0] + parts.join(''));
}
