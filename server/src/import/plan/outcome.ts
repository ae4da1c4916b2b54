/** What an import does to one kind of row. */
export interface Outcome {
  added: number;
  unchanged: number;
  changed: string[];
  removed: string[];
  /** Stored rows that stay, though the files leave them out of their list. */
  kept: string[];
}

/** Rows for staff to read, of which the summary shows only the first few unless asked. */
export interface Listing {
  heading: string;
  rows: string[];
  closing?: string;
}
