export interface CrashReports {
  identify: (accountId: string | null) => void;
  record: (error: unknown) => void;
}

export const NO_REPORTS: CrashReports = { identify: () => undefined, record: () => undefined };
