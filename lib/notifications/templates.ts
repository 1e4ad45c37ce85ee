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

/** Returns what the editor shows for each placeholder, such as `[Amount]`. A repeated label is numbered. */
export function buildTokensByName(placeholders: Iterable<{ name: string; label: string }>): Map<string, string> {
  const tokensByName = new Map<string, string>();
  for (const { name, label } of placeholders) {
    const usedTokens = [...tokensByName.values()];
    let token = `[${label}]`;
    for (let number = 2; usedTokens.includes(token); number += 1) token = `[${label} ${number}]`;
    tokensByName.set(name, token);
  }
  return tokensByName;
}

/** An unknown placeholder keeps its braces. */
export function convertToEditorText(template: string, tokensByName: Map<string, string>): string {
  return renderTemplate(template, (name) => tokensByName.get(name) ?? `{${name}}`);
}

export function convertToTemplate(editorText: string, tokensByName: Map<string, string>): string {
  return [...tokensByName].reduce((text, [name, token]) => text.replaceAll(token, `{${name}}`), editorText);
}

/** Replaces `selection` with `token`, after a space if it would otherwise touch a word. */
export function insertToken(editorText: string, token: string, selection: TextSelection) {
  const prefix = editorText.slice(0, selection.start);
  const separator = /(^|[\s("'“„«¿¡])$/.test(prefix) ? '' : ' ';
  const textBeforeCaret = prefix + separator + token;
  return { text: textBeforeCaret + editorText.slice(selection.end), caretIndex: textBeforeCaret.length };
}
