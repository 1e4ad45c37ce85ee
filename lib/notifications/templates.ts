// The placeholders of server/src/formlane/notifications/rendering.py.
const PLACEHOLDER_PATTERN = /\{([a-z0-9_.]+)\}/g;

export type TemplatePart = { text: string; isPlaceholder: boolean };
export type TextSelection = { start: number; end: number };

/** The `text` of a placeholder is its name, without the braces. */
export function splitTemplate(template: string): TemplatePart[] {
  return template.split(PLACEHOLDER_PATTERN).map((text, index) => ({ text, isPlaceholder: index % 2 === 1 }));
}

export function renderTemplate(template: string, getText: (name: string) => string | undefined): string {
  return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => getText(name) ?? '');
}

/** Replaces `selection` with the placeholder, after a space if it would otherwise touch a word. */
export function insertPlaceholder(template: string, name: string, selection: TextSelection) {
  const prefix = template.slice(0, selection.start);
  const separator = /(^|[\s("'“„«¿¡])$/.test(prefix) ? '' : ' ';
  const textBeforeCaret = `${prefix}${separator}{${name}}`;
  return { template: textBeforeCaret + template.slice(selection.end), caretIndex: textBeforeCaret.length };
}
