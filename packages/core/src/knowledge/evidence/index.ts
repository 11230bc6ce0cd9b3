import { FITNESS } from './fitness';
import { INFLAMMATION } from './inflammation';
import { LIPIDS } from './lipids';
import { METABOLISM } from './metabolism';
import { NUTRIENTS } from './nutrients';
import { SLEEP } from './sleep';
import type { Publication } from './types';

const PUBLICATIONS = {
  ...LIPIDS,
  ...METABOLISM,
  ...INFLAMMATION,
  ...NUTRIENTS,
  ...SLEEP,
  ...FITNESS,
};

export type EvidenceId = keyof typeof PUBLICATIONS;

export interface Evidence extends Publication {
  id: EvidenceId;
  url: string;
  /** "Whitehead, Am J Clin Nutr, 2014" */
  citation: string;
  /** The DOI where there is one, else the address. */
  ref: string;
}

function complete([id, publication]: [string, Publication]): [string, Evidence] {
  const { author, journal, year, doi } = publication;
  const url = publication.url ?? `https://doi.org/${doi ?? ''}`;
  return [
    id,
    {
      ...publication,
      id: id as EvidenceId,
      url,
      citation: `${author}, ${journal}, ${year}`,
      ref: doi ?? url,
    },
  ];
}

const BY_ID = new Map(Object.entries(PUBLICATIONS).map(complete));

export const EVIDENCE = Object.fromEntries(BY_ID) as Record<EvidenceId, Evidence>;

export function findEvidence(id: string): Evidence | undefined {
  return BY_ID.get(id);
}
