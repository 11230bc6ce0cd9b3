/** Word groups that many signs share. The notation is that of `compilePhrases`. */
export const PAIN =
  '(pains?|painful|hurt*|aches?|aching|agony|killing me|*schmerz*|weh|sticht|stechen*)';
export const SEVERE =
  '(severe*|intense*|excruciating*|unbearabl*|agoni[sz]ing|agony|terrible|horrible|horrendous|awful|extreme*|worst|violent*|massive|blinding|insane|brutal*|(really|very|so) bad*|(8|9|10)(/| out of | von )10|stark(e[mnrs]?|ste*)|heftig*|unerträglich*|extrem(e[mnrs]?)?|höllisch*|schlimm(e[mnrs]?|ste*)|wahnsinnig*|furchtbar*|massiv*|rasend*)';
export const CANT =
  '(cant|couldnt|(can|could) (barely|hardly|scarcely)|barely|hardly|struggl* to|trouble|difficult(y|ies)( in| with)?|hard to|hard time|no longer|impossible to)';
export const KAUM = '(nicht|kaum|kein*|schlecht|schwer)';
export const LIMB =
  '(arms?|legs?|hands?|foot|side|body|limbs?|extremit*|beine?|seite|körperhälfte|körperseite)';
export const BELLY =
  '(abdom*|belly|stomach|tummy|epigastri*|quadrant|iliac fossa|pelvi*|periumbilical|(lower|upper) (right|left)( side)?|*bauch|unterleib|magen)';
export const BLUE = '(blue|bluish|blueish|gr[ae]y|gr[ae]yish|purple|dusky|blau*|bläulich*|grau*)';
export const SWOLLEN =
  '(swell*|swollen|swelled|puff*|o?edema*|*schwill*|*schwollen*|*schwell*|dick)';
export const TOOK =
  '(took|taken|swallow*|ate|eaten|drank|drunk|downed|ingest*|chewed|popped|got into|injected|genommen|eingenommen|geschluckt|verschluckt|getrunken|gegessen|gespritzt|intus)';
export const DRUG =
  '(pills|tablets|capsules|meds|medication|medicine|painkillers|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|xanax|codeine|tramadol|morphine|oxy(codone|contin)?|benzo*|opioids?|antidepress*|insulin|sleeping|*tabletten|pillen|medikamente|schlafmittel)';
