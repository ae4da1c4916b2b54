import { formatNumber } from '@mcg/core';

import { DISCLAIMER } from '~/components/Disclaimer';
import { briefMark } from '~/components/MarkTag';
import { html } from '~/components/pdf/html';
import { type NamedStudent, studentDocument } from '~/components/pdf/studentDocument';
import { candidateLabel } from '~/data/directory/labels';
import type { PdfDocument } from '~/platform/paper';

import { type MarkedList, lineOf, summaryOf } from './lines';

const STYLE = `
header + p { margin-top: 8pt; }
table { margin-top: 8pt; table-layout: fixed; }
th { font-weight: bold; }
th, td { padding: 3pt 6pt 3pt 0; vertical-align: top; border-bottom: 0.5pt solid #ccc; }
.figure { text-align: right; }
`;

export function choicesDocument(student: NamedStudent, list: MarkedList): PdfDocument {
  const rows = list.choices.map((choice, index) => {
    const { college, place, code, course, closingRank, step, note } = lineOf(choice, index, list);
    return html`<tr>
      <td class="figure">${formatNumber(index + 1)}</td>
      <td>${code}</td>
      <td>${college}${place && html`<span class="quiet">, ${place}</span>`}</td>
      <td>${course}${note && html`<p class="caution">${note}</p>`}</td>
      <td class="figure">${closingRank !== null && formatNumber(closingRank)}</td>
      <td>${step && briefMark(step)}</td>
    </tr>`;
  });
  return studentDocument({
    title: 'My choices',
    filePrefix: 'Choices',
    student,
    date: new Date().toISOString(),
    style: STYLE,
    body: html`<p>${candidateLabel(list.candidate)}. ${summaryOf(list)}</p>
      <p class="quiet">${DISCLAIMER}</p>
      <table>
        <thead>
          <tr>
            <th class="figure" style="width: 6%">No.</th>
            <th style="width: 8%">MCC code</th>
            <th>College</th>
            <th style="width: 29%">Course and quota</th>
            <th class="figure" style="width: 11%">Closing rank, ${list.year}</th>
            <th style="width: 12%">Your mark</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>`,
  });
}
