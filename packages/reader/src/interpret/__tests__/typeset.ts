import { conversionFor } from '@vena/core/units';

import { interpretPages } from '..';

export const TODAY = '2026-12-20';

/** Sets text as a typewriter would; two spaces part cells, and a form feed parts pages. */
export function typeset(text, source = 'text') {
  return text.split('\f').map(sheet => {
    const lines = sheet.split('\n');
    const words = lines.flatMap((line, row) =>
      [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word,
        left: index * 5,
        right: (index + word.length) * 5,
        top: row * 14,
        bottom: row * 14 + 10,
        confidence: 1,
      }))
    );
    return { width: 800, height: lines.length * 14, source, words };
  });
}

export const read = (text, { source = 'text', country = null } = {}) =>
  interpretPages(typeset(text, source), { today: TODAY, country });

const write = (code, value, unit, range, mark) =>
  `${code} ${value} ×${conversionFor(code, unit)?.factor} ${range}${mark}`;

export const describeRows = ({ rows }) =>
  rows
    .map(row =>
      write(
        row.markerCode,
        `${row.comparator ?? ''}${row.value}`,
        row.unit,
        `${row.refLow ?? ''}..${row.refHigh ?? ''}`,
        row.needsCheck ? ' ?' : ''
      )
    )
    .sort();

/** Rows written as `HGB 13.5 g/dL 12..16; …`, with `_` for a space in a unit and `?` for a marked row. */
export const parseRows = text =>
  text
    .split(/[;\n]/)
    .map(row => row.trim())
    .filter(Boolean)
    .map(row => {
      const [code, value, unit, range = '..'] = row.replace(' ?', '').split(' ');
      return write(code, value, unit.replace('_', ' '), range, row.endsWith('?') ? ' ?' : '');
    })
    .sort();
