import { expect, it } from 'vitest';

import { composePage, html, tabulate } from '..';

it('keeps every value as text, at any depth', () => {
  const typed = `<b onclick="x">'&`;
  const { markup } = composePage(
    typed,
    html`<p title="${typed}">${[[typed], tabulate([typed], [[typed]])]}</p>`
  );
  expect(markup).not.toContain('<b ');
  expect(markup.split('&#60;b onclick=&#34;x&#34;&#62;&#39;&#38;')).toHaveLength(6);
});

it('prints zero, and leaves out what is absent', () => {
  expect(html`${0}${false}${null}${undefined}`.source).toBe('0');
});
