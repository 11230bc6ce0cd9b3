/** Markup that is safe to put in a page as it is. Only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Part = Markup | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === false || part == null) return '';
  return String(part).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template whose every value stays text, unless it came from `html` itself. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(literals.map((literal, index) => literal + render(parts[index])).join(''));
}

export interface PrintedPage {
  /** Also the name of the file. */
  title: string;
  markup: string;
}

const STYLE = `
@page { margin: 12mm }
body { margin: 0; color: #16152b; font: 9.5pt/1.3 Helvetica, Arial, sans-serif }
h1 { margin: 0 0 4pt; color: #2b216c; font-size: 16pt }
h2 { margin: 8pt 0 2pt; color: #2b216c; font-size: 10.5pt; break-after: avoid }
p { margin: 2pt 0 }
table { width: 100%; border-collapse: collapse; font-size: inherit }
th, td { padding: 0.08em 0.5em 0.08em 0; border-bottom: 0.4pt solid #ccc; text-align: left; vertical-align: top; overflow-wrap: break-word }
tr { break-inside: avoid }
.columns { display: flex; gap: 12pt; align-items: flex-start }
footer { margin-top: 8pt; color: #444; font-size: 7.5pt }`;

/** A whole document in Vena's print style. It can load nothing and run nothing. */
export function composePage(title: string, body: Markup): PrintedPage {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { title, markup: page.source };
}

export function tabulate(headings: string[], rows: Part[][]): Markup {
  return html`<table>
    <thead>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        cells =>
          html`<tr>
            ${cells.map(cell => html`<td>${cell}</td>`)}
          </tr>`
      )}
    </tbody>
  </table>`;
}
