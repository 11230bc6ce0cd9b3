import { flattenText } from '@vena/core/aliases';

import { remember } from '../remember';

/** The words that reports put around their results, in lower case and without accents. */
export const WORDS = {
  name: 'test ?name|test description|tests?|analy[sz]es?|analytes?|analyt|analisis?|investigations?|parameters?|parametr[eoi]s?|component|description|untersuchung(?:en)?|bezeichnung|examens?|examenes|examination|exames?|esam[ei]|pruebas?|determinacion(?:es)?|estudio|onderzoek|bepaling|(?:bio)?markers?|name',
  previous:
    '(?:valeurs?|resultats?|resultados?|valor(?:es|i)?|risultat[oi]) (?:anteri\\w+|preced\\w+|previos?)|(?:previous|prev|prior|past|last|earlier|historical|vorige?|letzter)\\.?(?: (?:results?|values?|wert|uitslag|waarde|resultaat))?|baseline|history|vorwerte?|vorbefunde?|anteriorites?|antecedents?|anterieure?s?|anterior(?:es)?|precedent[eis]?|historico|historie|storico|eerdere?',
  low: '(?:ref(?:erence)?[ _.]*|range[ _])?(?:low(?:er)?(?: limit)?|min(?:imum)?)|untergrenze|ondergrens',
  high: '(?:ref(?:erence)?[ _.]*|range[ _])?(?:high|upper(?: limit)?|max(?:imum)?)|obergrenze|bovengrens',
  range:
    '(?:bio(?:logical)?\\.? ?)?(?:ref(?:erence)?|normal|standard|expected)\\.? ?(?:ranges?|intervals?|values?|limits?)|(?:valeurs?|valor(?:es|i)?|intervall?[eoi]s?|rangos?|limites?|range|faixa|val\\.?|v\\.) ?(?:de |di )?(?:ref\\w*|rif\\w*|norma\\w*|usuelles)|referen[czt]\\w*(?: ?(?:bereich|waarden?))?|ref\\.?[ -]?(?:bereich|werte?|waarden?)|riferimento|norm(?:al)?(?:bereich|werte?)|normaalwaarden?|richtwerte?|grenzwerte?|normales|normes?|norm|ranges?|interval|limits|ref|v\\.?r|v\\.?n',
  result:
    '(?:in|out of|within|outside|above|below) range|(?:current|latest|your|observed|patient|test) (?:results?|values?)|results?|values?|yours|you|ihr wert|follow-? ?up|observation|current|abnormal|ergebnis(?:se)?|resultate?s?|resultaa?t(?:en)?|messwerte?|wert|befund|aktuell|valeurs?|resultados?|valor(?:es|e)?|actual|atual|risultat[oi]|esito|uitslag(?:en)?|waarde',
  unit: 'units?(?: of measure)?|uom|einheit(?:en)?|dimension|unites?|unidad(?:es?)?|unita(?: di misura)?|u\\.? ?m|eenhe(?:id|den)',
  date: '(?:collection |test |sample )?date|collected|datum|fecha|data',
  other:
    'flags?|status|lab|site|methode?|metodo|methodology|technology|specimen|material|comments?|notes?|remarks?|bewertung|graph|grafik|trend|change|difference|code|loinc|optimal(?: range)?|target|(?:population |peer )?average(?: for (?:your )?age)?',
} as const;

export type Role = keyof typeof WORDS;

function matcher(source: string): (text: string) => boolean {
  const pattern = new RegExp(source);
  return remember(text => pattern.test(flattenText(text)));
}

const FEMALE =
  'f|w|females?|wom[ae]n|frau(?:en)?|weiblich|femmes?|feminin[oa]?|mujer(?:es)?|femenino|donn[ae]|femmin[ae]|vrouw(?:en)?|mulher(?:es)?';
const MALE =
  'm|h|males?|m[ae]n|mann(?:er|en)?|mannlich|hommes?|masculin[oa]?|hombres?|varon(?:es)?|uom(?:o|ini)|maschi[o]?|home(?:m|ns)';
const HEALTHY =
  'normal[ei]?|desirable|optimal[e]?|sufficien\\w+|adequate|non[- ]?diabetic|adult\\w*|erwachsene|deseable|optimo|suficien\\w+|desejavel|otimo|desiderabile|ottimale|souhaitables?|ausreichend|wunschenswert|low risk';
const UNHEALTHY =
  'borderline|near|above|high|low|very|moderate|elevated|risk|(?:pre-?)?diabet\\w+|deficien\\w+|insuf+icien\\w+|toxi\\w+|toxisch|mangel|carence|limitrofe|alto|baixo|bajo|elevado|risco|riesgo|rischio|child\\w*|kinder|criancas?|ninos|newborn|pregnan\\w+|trimest\\w+|fol+i[ck]ul\\w+|lute\\w+|ovula\\w+|mid-?cycle|\\w*menopaus\\w*|goal|target';

export const saysFemale = matcher(`\\b(?:${FEMALE})\\b`);
export const saysMale = matcher(`\\b(?:${MALE})\\b`);
export const saysHealthy = matcher(`(?<!near |above |near-)\\b(?:${HEALTHY})\\b`);
/** A risk band, an age group or a phase: one range among several. */
export const saysBand = matcher(`(?<!non[- ])\\b(?:${UNHEALTHY})\\b(?<!low risk)`);
export const isRangeLabel = matcher(`^\\W*(?:${WORDS.range}|n|${FEMALE}|${MALE}|${HEALTHY})\\b`);
export const isEarlierLabel = matcher(`\\b(?:${WORDS.previous}|was)\\b`);
export const isResultLabel = matcher(
  `^\\W*(?:${WORDS.result}|soit|ou|or|d\\.?h|entspricht|equivale\\w*)(?: is)?\\W*$`
);
export const isUnitLabel = matcher(`^(?:${WORDS.unit})\\W*$`);
export const isNameLabel = matcher(`^(?:${WORDS.name})\\W*$`);
export const isDetailLabel = matcher(
  '^\\W*(?:m[e]th?od\\w*|materia\\w+|specimen|sample|amostra|muestra|campione|te[ck]h?ni\\w+|colet\\w+|collected|liberado|status|view trends?)\\b'
);
export const saysPending = matcher(
  '^\\W*(?:pending|to follow|in progress|not (?:done|performed|tested|calculated)|cancell?ed|tnp|qns|n/a|see (?:note|below|comment)|ha?emoly\\w+|folgt|in arbeit|en cours|pendiente|in corso|volgt|pendente|em andamento|(?:\\w+ )?(?:sample|specimen|muestra|amostra|campione|echantillon|material) (?:insuf\\w+|rejected|hemoli\\w+)|(?:insufficient|unsuitable|no) (?:sample|specimen)|clotted|(?:not|non?|nao) (?:calc[uo]la\\w+|reali[sz]\\w+|eseguit\\w+)|entfallt|nicht (?:berechenbar|bestimmbar|durchgefuhrt))\\b'
);
/** Results in words, which are listed as unread. */
export const isWordResult = matcher(
  '^(?:negati\\w+|positi\\w+|neg|pos|non[- ]?reactive|reactive|not detected|detected|absent|present|nil|trace|(?:nao )?reagente|ausente|assente)\\W*$'
);
/** The heading of a part of a blood report, which ends a part about urine. */
export const isBloodHeading = matcher(
  '\\b(?:h?a?ematolog|ha?emogram|emocromo|blutbild|bio[ck]h?[ei]mi|bioquimi|(?:clinical|klinische) chemi|lipid|liver|leber|hepat|renal|kidney|th?[iy]r[eo]+id|schild|hormon|endo[ck]rin|vitamin|ele[ck]trol|ionogram|metaboli|immunolog|serolog|cbc|fbc|cmp|bmp)'
);
/** Lines about the patient or the paperwork, which hold numbers and are no results. */
export const isPaperwork = matcher(
  '^\\W*(?:age|alter|edad|idade|eta|leeftijd|page|seite|pagina|tel\\w*|phone|fax|weight|height|patient\\w*|paciente|id|no|nr|date|time|dob|sex|gender|room|account|order|lab|specimen|sample|dossier|auftrag\\w*)\\b'
);
