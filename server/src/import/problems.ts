import { formatCount } from '@mcg/core';

const MAX_SHOWN = 30;

/** Where a row was read: `source` names a file, or a workbook and its sheet. */
export interface Place {
  source: string;
  line: number;
  /** In a PDF, `line` is the page. */
  isPdf?: boolean;
}

export const describePlace = ({ source, line, isPdf }: Place): string =>
  `${source}, ${isPdf ? 'page' : 'line'} ${line}`;

export const quoted = (text: string): string =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

/** Gathers what is wrong with the files, so that staff can mend it all in one go. */
export class Problems {
  private readonly shown: string[] = [];
  private count = 0;

  inFile(source: string, cause: string): void {
    this.count += 1;
    if (this.shown.length < MAX_SHOWN) this.shown.push(`${source}: ${cause}`);
  }

  inCell(place: Place, column: string, cause: string): void {
    this.inFile(`${describePlace(place)}, column ${column}`, cause);
  }

  get isEmpty(): boolean {
    return this.count === 0;
  }

  throwIfAny(): void {
    if (this.isEmpty) return;
    const hidden = this.count - this.shown.length;
    const lines =
      hidden > 0 ? [...this.shown, `…and ${formatCount(hidden, 'more', 'more')}`] : this.shown;
    const heading = `Nothing was imported. Mend ${formatCount(this.count, 'problem')} and run it again:`;
    throw new Error([heading, ...lines].join('\n  '));
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
