import { escape } from 'es-toolkit';

import { i18n } from '@/lib/i18n/i18n';

/** Markup that `html` inserts without escaping. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type Content = Markup | string | false | null | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escape(content);
  return content instanceof Markup ? content.source : content.map(renderContent).join('');
}

/**
 * A template tag that escapes every string, so that text from users cannot become markup.
 * Prettier formats a template as HTML only if its tag has this name.
 */
export function html(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(template.map((source, index) => source + renderContent(contents[index])).join(''));
}

export function buildDocument(title: string, stylesheet: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new Markup(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
