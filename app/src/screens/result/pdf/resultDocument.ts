import { escape } from 'html-escaper';

import type { Result, User } from '@mcg/core';

import { formatDate } from '~/components/formatDate';
import type { PdfDocument } from '~/platform/paper';

import { type Leader, MAX_SCORE, SCORE_NOTE, arrange } from '../presentation';
import { STYLE } from './style';

/** Even at four bytes a letter, the file name stays within a file system's 255. */
const MAX_NAME_LETTERS = 50;

function fileNameFor(studentName: string): string {
  const plain = studentName.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return `Specialty-result-${[...plain].slice(0, MAX_NAME_LETTERS).join('')}`
    .replace(/-+/g, '-')
    .replace(/-$/, '');
}

const paragraphs = (texts: string[]) => texts.map((text) => `<p>${escape(text)}</p>`).join('');

const leaderItem = ({ rank, specialty, score, reason }: Leader) => `
  <li>
    <p class="quiet">Rank ${rank} · Score ${score}</p>
    <h3>${escape(specialty)}</h3>
    <p>${escape(reason)}</p>
  </li>`;

function rankingTable(ranks: Result['specialtyRanks'], leaderCount: number): string {
  const rows = ranks.map(
    ({ rank, specialty, score }) => `
    <tr${rank <= leaderCount ? ' class="leading"' : ''}>
      <td class="rank">${rank}</td>
      <th scope="row">${escape(specialty)}</th>
      <td class="bar"><div style="width: ${(100 * score) / MAX_SCORE}%"></div></td>
      <td class="score">${score}</td>
    </tr>`
  );
  return `<table>${rows.join('')}</table>`;
}

/** A ready result as a page for a parent or a mentor. It loads nothing, so it prints offline. */
export function resultDocument(
  student: Pick<User, 'name' | 'enrollmentId'>,
  result: Result
): PdfDocument {
  const { aim, caveats, specialtyRanks, readyAt } = result;
  const { leaderNotes, leaders, advice } = arrange(result);
  const fileName = fileNameFor(student.name);
  const facts = [readyAt && formatDate(readyAt), `Enrollment ID ${student.enrollmentId}`];
  const half = Math.ceil(specialtyRanks.length / 2);

  const html = `<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <title>${escape(fileName)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>
    <p class="kind">Medical College Guide · Specialty assessment result</p>
    <h1>${escape(student.name)}</h1>
    <p class="quiet">${escape(facts.filter(Boolean).join(' · '))}</p>
  </header>
  <h2>Aim</h2>
  <p class="aim">${escape(aim)}</p>
  ${caveats.length > 0 ? `<div class="caveats">${paragraphs(caveats)}</div>` : ''}
  <h2>Top three</h2>
  ${paragraphs(leaderNotes)}
  <ol class="leaders">${leaders.map(leaderItem).join('')}</ol>
  <h2>Career suggestions</h2>
  ${paragraphs(advice)}
  <section class="rankings">
    <h2>Specialty rankings</h2>
    <p class="quiet">${escape(SCORE_NOTE)}</p>
    <div class="columns">
      ${rankingTable(specialtyRanks.slice(0, half), leaders.length)}
      ${rankingTable(specialtyRanks.slice(half), leaders.length)}
    </div>
  </section>
</body>
</html>`;
  return { html, fileName };
}
