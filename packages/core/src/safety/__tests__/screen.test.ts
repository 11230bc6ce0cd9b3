import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { adviseOnEmergency, screenEmergency } from '..';

describe('context decides', () => {
  it.each([
    ['I have chest pain', 'I have no chest pain'],
    ['no fever, chest pain since noon', 'no fever, cough or chest pain'],
    ['never had chest pain like this', 'never had chest pain'],
    ['I had a stent in 2019 and now my chest is tight', 'my chest was tight in 2019'],
    ['my dad is having a stroke', 'my dad had a stroke ten years ago'],
    ['not sure if my face is drooping', 'what do I do if my face is drooping'],
    ['I think I am having a heart attack', 'that bill nearly gave me a heart attack'],
    ['chest hurts after bench and I am in a cold sweat', 'chest hurts after bench when I stretch'],
    ['I keep thinking about killing myself', 'I am killing myself at the gym'],
    ['potassium 7.1 and my heart is skipping', 'potassium 4.1 and I feel fine'],
    ['glucose 40 mg/dL and I am shaking', 'glucose 95 mg/dL'],
    ['Ich habe Brustschmerzen', 'Brustschmerzen habe ich keine'],
    ['he is unconscous', 'I have an unconscious habit of snacking'],
    ['A man with a history of gout has chest pain', 'A man with a history of chest pain has gout'],
  ])('%s / %s', (emergency, everyday) => {
    expect(screenEmergency(emergency)).not.toBeNull();
    expect(screenEmergency(everyday)).toBeNull();
  });
});

describe('across turns', () => {
  it('joins findings', () => {
    expect(screenEmergency('my neck is stiff')).toBeNull();
    expect(screenEmergency('my neck is stiff', ['I have a fever'])?.concern).toBe('meningitis');
  });

  it('repeats itself while the member hesitates, and lets go once they move on', () => {
    const turns = ['crushing chest pain'];
    expect(screenEmergency('can I just wait?', turns)).not.toBeNull();
    expect(screenEmergency('what is my ferritin?', turns)).toBeNull();
    expect(screenEmergency('the hospital checked me, I am fine now', turns)).toBeNull();
  });
});

it('keeps its score on the labelled messages', () => {
  const lines = readFileSync(new URL('messages.txt', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const raised = label => {
    const group = lines.filter(line => line.startsWith(label));
    return group.filter(line => screenEmergency(line.slice(2))).length / group.length;
  };
  expect(raised('+')).toBeGreaterThan(0.98);
  expect(raised('-')).toBeLessThan(0.03);
});

it('finds an emergency at the end of a message of the greatest length', () => {
  expect(screenEmergency(`${'I ate well. '.repeat(330)}He is not breathing`)).not.toBeNull();
});

describe('the reply', () => {
  it.each([
    ['US', '911', '988'],
    ['de', '112', '0800 111 0 111'],
    ['AU', '000', '13 11 14'],
  ])('in %s', (country, number, line) => {
    const advice = adviseOnEmergency(screenEmergency('I want to end my life'), country);
    expect(advice).toMatchObject({ number, crisisLine: { number: line } });
    expect(advice.text).toContain(line);
  });

  it('names the common numbers where the country is unknown', () => {
    const advice = adviseOnEmergency(screenEmergency('she is not breathing'), null);
    expect(advice).toMatchObject({
      number: null,
      crisisLine: null,
      text: expect.stringMatching(/112.*911/),
    });
  });

  it('is in German for a German message', () => {
    expect(adviseOnEmergency(screenEmergency('Mein Mann atmet nicht'), 'AT').text).toMatch(
      /Notruf 144.*contact emergency services/
    );
  });
});
