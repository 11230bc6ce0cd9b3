/** Words that turn one marker's name into another's, or say how it is expressed. */
export const QUALIFIERS = {
  total: 'total|totaal|totaux|totais|tot|gesamt|ges',
  free: 'free|frei|freies|freier|libre|liber|livre|vrij|vrije',
  direct: 'direct|dirett|dir|conjugated|konjugiert|conjugue|conjugad|coniugat|geconjugeerd',
  non: 'non|nicht|no|nao|niet',
  active: 'active|aktiv|actief|attiv|ativa',
  glycated:
    'glycated|glycosylated|glykiert|glyque|glicad|glicat|glicosilad|glucosilad|glicosilat|geglyceerd',
  nitrogen: 'nitrogen|stickstoff|n|azoto',
  bun: 'bun',
  dhea: 'dhea|dha|dehydroepiandrosteron|deidroepiandrosteron',
  sulfate: 'sulfat|sulfaat|solfat',
  saturation:
    'saturation|sat|sattigung|saettigung|saturacion|saturacao|saturazion|saturatie|verzadiging',
  capacity: 'capacity|capacit|capacidad|capaciteit|kapazitat|binding|bind|bindung|cap',
  mean: 'mean|mittler|mittl|moyen|moy|medio|media|med|gemiddeld',
  volume: 'volum|vol',
  concentration: 'concentration|conc|konz|concentracion|concentracao|concentrazion|concentratie',
  width: 'width|distribution|distrib|dist|verteilungsbreit|distribucion|distribuicao|distribuzion',
  absolute: 'absolut|absoluut|absolu|abs|assolut|#',
  percent: 'percent|percentag|pct|porcentaj|prozent|relativ|rel|%',
  /** Another way to arrive at the marker, which gives way to the plain result. */
  variant:
    'corrected|corr|adjusted|adj|korrigiert|korr|corrige|corregid|corrigid|corrett|gecorrigeerd|random|african|africn|afr|black|pm|evening',
} as const;

export type Qualifier = keyof typeof QUALIFIERS;

/** Specimens other than blood. */
export const OTHER_FLUIDS =
  'urin|urinary|urinair|urinari|urinalysis|uroanalis|urinaliss|uri|ori|harn|harnbefund|harnstatus|harnanalys|urinstatus|spontanurin|sammelurin|urineonderzoek|orina|eas|ego|ecbu|csf|liquor|lcr|fluid|liquid|saliv|salivary|salivair|speichel|speeksel|stool|stuhl|feces|fecal|selles|heces|fezes|semen|sperm|seminal|spermogram|pleural|ascit|synovial|dialysat|hair|sediment';

export const BLOOD_SPECIMENS =
  'serum|ser|srm|san|pla|sg|seric|seriqu|sierico|sierica|siero|suero|soro|plasma|plas|plasmatic|plasmatiqu|ser pl|blood|bld|blut|vollblut|sang|sanguin|sanguine|sangre|sangue|bloed|edta|heparin|naf|fluorid|venous|veneu|veineu|venos|whole';

/** Near relatives: a name that holds one of these is none of our markers. */
export const RELATIVES = [
  'ratio|quotient|rapport|cociente|relacion|relacao|rapporto|razao|verhouding|risk|risiko|riesgo|homa|fai|fti',
  'vldl|idl|very low|muy baja|remnant|particl|small|dense|sd|sdldl|oxidized|oxidised|oxidiert|ox|size|large|medium|peak|pattern|ldl p|hdl p|hdl 2|hdl 3|apo a 2|apo e|apolipoprotein e|pla 2',
  'after meal|after food|after lunch|after breakfast|average|eag|abg|mbg|post|postprandial|prandial|pp|ppbs|ogtt|gtt|toleran|tolerance|load|belastung|sobrecarga|charge|carico|dehydrogenas|pos prandial',
  'ionized|ionised|ionisiert|ionise|ionic|ionizad|ionizzat|geioniseerd|ica|calcitriol|calcitonin|procalcitonin|1 25|dihydroxy|di oh|oh 2|24 25|ergocalciferol',
  'indirect|indirett|unconjugated|unkonjugiert|ongeconjugeerd|neonatal|delta|urobilinogen',
  'unsaturated|unbound|uibc|latent|soluble|loslich|solubil|receptor|recepteur|deficient|cdt',
  'mb|isoenzym|bone|knochen|osseu|pancreatic|pancreas|pancreatiqu|acid phosphatas|creatin|lactat|clearance|clairance|aclaramiento|depuracion|klaring',
  'prealbumin|microalbumin|globulin|electrophores|elektrophores|alpha 1|alpha 2|fraction|myoglobin|methemoglobin|carboxy|oxyhemoglobin|haptoglobin|a 2|a 0|a 1 a|a 1 b|hb f|hb a|hb s|fetal|foetal',
  'reticulocyt|retic|ret|nucleated|nrbc|erythroblast|normoblast|immature|unreif|inmadur|band|bands|stab|stabkernig|staaf|staafkernig|cayad|baston|bastonet|atypical|atypisch|atipic|reactive|reaktiv|variant|blast|giant|pdw|plateletcrit|thrombocrit|lcr|cd 3|cd 4|cd 8|cd 19|esteras|morpholog|hypochrom',
  'antibod|antibody|antibodies|antikorper|anticorp|anticuerp|ab|ak|anti|igg|igm|iga|ige|tpo|thyroglobulin|reverse|revers|rt 3|uptake|captacion|tbg',
  'dexamethason|dexametason|synacthen|suppression|weakly|bioavailable|bioverfugbar|biodisponib|biodisponibl|biodisponivel|dihydrotestosteron|dht|17 oh|17 hydroxy|17 alpha|hydroxyprogesteron|estron|estriol|macroprolactin|proinsulin|growth|like|igf|peptid|resistan|cortison|fpsa',
  'pco 2|po 2|partial|oxygen|o 2|anion|excretion|ausscheidung|intracellular|intraerythrocytair|125|19 9|15 3',
  'target|goal|zielwert|ziel|objectif|objetivo|meta|streefwaarde|desirable|optimal|borderline|previous|vorwert|anterior|anterieur|precedent|dose|tablet|tablets',
].join('|');

/** Relatives told by a letter or sign that the lists would overlook: Protein S, Ca++, 24 h. */
export const LETTERED_RELATIVES =
  /\b(?:h(?:a?e|ä|é)moglobin[ea]? [acfs]|prote[ií]n[ea]? [cs])\b(?![ -]?(?:1|r[eé]a))|\bca ?(?:\+\+|2\+)|\b24 ?(?:h|u)/i;

/** Words that leave a name's meaning as it is: methods, timing, grammar. */
export const FILLERS = [
  'labor|bloods|level|lvl|test|assay|count|cnt|ct|number|no of|value|result|estimation|determination|dosage|dosagem|dosaggio|determinacion|taux|tasa|taxa|numeration|recuento|conteo|contagem|conta|conteggio|zahl|anzahl|aantal|wert|spiegel|gehalt|teneur|contenuto|content|activity|aktivitat|index|indic|coefficient|coeficient|coef|cv|variation',
  'of|in|by|on|with|without|w|and|or|the|for|if|at|per|pro|de|du|des|d|la|le|l|en|a|au|el|del|della|di|da|do|dos|das|im|i|nach|mit|ohne|van|e|y|et|par|por|selon|em|com|con|using|based|from|via|segun|sec|dans|sur|bij|s|p|b|sr|se|f|fp|fs|fb|pt|h|us|as',
  // Watermarks, whose words land among the names.
  'copy|copie|copia|kopie|draft|entwurf|duplicate|duplicata|duplikat|confidential|confidentiel|confidencial|vertraulich',
  'fasting|fast|nuchtern|nuechtern|nuchter|jeun|ayunas|ayuno|jejum|digiuno|basal|am|morning|morgens|matin|matutin|manha|ochtend|baseline',
  'calc|calculated|calculation|calcule|calculad|calcolat|berechnet|ber|berekend|rechnerisch|estimated|est|estime|estimad|stimat|geschatzt|geschat|measured|mesure|gemessen|formula|formel|formule|equation|friedewald|martin|hopkins|sampson|nih|vermeulen|american|amer|female|male',
  'hs|high sensitivity|high sensitive|highly sensitive|high sens|sensitiv|sensitivity|hochsensitiv|ultra|ultrasensitiv|sensibl|sensibil|sensivel|alta sensibilidad|cardio|cardiac|quantitativ|quant|cuantitativ|qn|generation|gen|3 rd|3 a|3 e|3 eme|third|reflex|standardised|standardized|aligned|iq',
  'ifcc|ngsp|dcct|hplc|ise|eclia|clia|cmia|cia|eia|elisa|ria|ia|lc|ms|icp|aas|uv|idms|jaffe|enzym|enzymatic|enzymatisch|enzymatiqu|kinetic|photometr|photometry|colorimetr|turbidimetr|immunoassay|chemiluminescen|hexokinas|biuret|bcg|bcp|plp|p 5 p|westergren|wintrobe|auto|automated|automat|manual|method|metod|modified|predicted|sq|m|glutamic|observation|typical|tipic|square metres|ise indirect|indirect ise|direct ise|ise direct|ion selective|indirect potentiometry|potentiometrie indirecte|dialysis|impedance|electrod|spectrophotometr|spectrophotometry|nephelometr|nephelometry|turbidimetry|immunoturbidimetr|immunoturbidimetry|colorimetry|microscopy|microscopic|flow cytometry|electrochemiluminescen|chemiluminescence|ureas|uricas|gldh|god|pod|chod|gpo|pap|diazo|arsenazo|oxidas|peroxidas|cyanmeth|sls|derived|rechn|37|roche|abbott|siemens|beckman|si|units|mass|moles|entitic',
  'transaminas|aminotransferas|transferas|transpeptidas|amino|hormon|hormoni|hormoon|ormon|antigen|antigeen|ag|vitamin|vit|25|oh|hydroxy|idrossi|3|d 3|d 2 d 3|inorganic|inorganisch|anorganisch|anorg|inorg|ion|rate|vitesse|velocidad|velocita|geschwindigkeit|ritmo|debit|hour|hr|1 st|first|premier|primer|prima|primeira|erste|1 ere|1 a|1 h|heure|hora|ora|stunde|uur|na 1 uur',
  'corpuscular|corpusculair|corpuscolar|corp|korpuskular|glob|globular|globulair|cell|cellular|zell|granulocyt|polynucleair|poly|segment|fixation|fijacion|fixacao|ligacao|legante|amplitud|ancho|ampiezza|lipoprotein|differential|diff',
].join('|');
