import type { User } from '@mcg/core';

import type { PdfDocument } from '~/platform/paper';

import { formatDate } from '../formatDate';
import { Markup, html } from './html';
import { PAGE_STYLE } from './pageStyle';

/** Even at four bytes a letter, the file name stays within a file system's 255. */
const MAX_NAME_LETTERS = 50;

function fileNameFor(prefix: string, studentName: string): string {
  const plain = studentName.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return `${prefix}-${[...plain].slice(0, MAX_NAME_LETTERS).join('')}`
    .replace(/-+/g, '-')
    .replace(/-$/, '');
}

export type NamedStudent = Pick<User, 'name' | 'enrollmentId'>;

interface StudentDocument {
  /** What the document is, such as "Specialty assessment result". */
  title: string;
  /** The start of the file's name, which ends in the student's. */
  filePrefix: string;
  student: NamedStudent;
  date: string | null;
  /** CSS beside that of `pageStyle.ts`. */
  style: string;
  body: Markup;
}

/** A4 pages headed by the student's name. They load nothing, so they print offline. */
export function studentDocument(document: StudentDocument): PdfDocument {
  const { title, filePrefix, student, date, style, body } = document;
  const fileName = fileNameFor(filePrefix, student.name);
  const page = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <title>${fileName}</title>
        ${new Markup(`<style>${PAGE_STYLE}${style}</style>`)}
      </head>
      <body>
        <header>
          <p class="kind">Medical College Guide · ${title}</p>
          <h1>${student.name}</h1>
          <p class="quiet">
            ${date && `${formatDate(date)} · `}Enrollment ID ${student.enrollmentId}
          </p>
        </header>
        ${body}
      </body>
    </html>`;
  return { html: page.source, fileName };
}
