export interface Publication {
  author: string;
  year: number;
  journal: string;
  /** Absent where it could not be confirmed. */
  title?: string;
  /** What it is cited for. */
  subject: string;
  doi?: string;
  /** Only where there is no DOI. */
  url?: string;
  /** Absent where the figures could not be confirmed: none may then be quoted. */
  finding?: string;
}
