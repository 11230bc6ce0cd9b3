import { flowIn, spanDays, type Sighting } from './days';

const FLOW_TYPE = 'type="HKCategoryTypeIdentifierMenstrualFlow"';
const LONGEST_TAG = 10_000;

function readRecord(tag: string): Sighting[] {
  const attribute = (name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
  const flow = flowIn(attribute('value') ?? '');
  return spanDays(attribute('startDate'), attribute('endDate')).map(date => ({ date, flow }));
}

/**
 * Takes the export piece by piece, keeping only an unfinished tag between pieces. Searching for the
 * one record type is what makes a file of several hundred megabytes quick on a phone.
 */
export function createAppleScanner(found: Sighting[]): (piece: string) => void {
  let rest = '';
  return piece => {
    const text = rest + piece;
    // XML allows no "<" inside an attribute, so every one begins a tag.
    const end = Math.max(0, text.lastIndexOf('<'));
    for (
      let at = text.indexOf(FLOW_TYPE);
      at >= 0 && at < end;
      at = text.indexOf(FLOW_TYPE, at + 1)
    ) {
      found.push(...readRecord(text.slice(text.lastIndexOf('<', at), text.indexOf('<', at))));
    }
    rest = text.slice(end, end + LONGEST_TAG);
  };
}
