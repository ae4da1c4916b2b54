import { CAREER_NOTE, type Result, careerSections } from '@mcg/core';

import { DISCLAIMER } from '~/components/Disclaimer';
import { type Markup, html } from '~/components/pdf/html';
import { type NamedStudent, studentDocument } from '~/components/pdf/studentDocument';
import type { PdfDocument } from '~/platform/paper';

import {
  type Arranged,
  type Fit,
  LEADER_COUNT,
  MAX_SCORE,
  NONE_IN_REACH,
  PREFERENCES_NOTE,
  SCORE_NOTE,
  arrange,
  countsNote,
  placeLabel,
  seatNotes,
  withinLabel,
} from '../presentation';
import type { Reach } from '../reach';
import { preferenceFigure } from './preferenceFigure';
import { STYLE } from './style';

const paragraphs = (texts: string[]) => texts.map((text) => html`<p>${text}</p>`);
const bullets = (texts: string[]) =>
  html`<ul>
    ${texts.map((text) => html`<li>${text}</li>`)}
  </ul>`;

function seatCount({ seats }: Fit): Markup | null {
  if (!seats) return null;
  const notes = seatNotes(seats).map((note) => html` <span class="note">${note}</span>`);
  return html`<span class="${seats.within > 0 ? 'within' : 'quiet'}">${withinLabel(seats)}</span
    >${notes}`;
}

function boxes(fits: Fit[], contentOf: (fit: Fit) => Markup): Markup {
  const box = (fit: Fit) =>
    html`<div>
      <p class="quiet">${placeLabel(fit)}</p>
      <h3>${fit.specialty}</h3>
      ${contentOf(fit)}
    </div>`;
  return html`<div class="boxes">${fits.map(box)}</div>`;
}

function reachSection({ reachGroups }: Arranged, { candidate, coverage, sample }: Reach): Markup {
  const groups = reachGroups.map(
    ({ title, fits }) =>
      html`${title && html`<p><b>${title}</b></p>`}${boxes(fits, (fit) => html`<p>${seatCount(fit)}</p>`)}`
  );
  return html`<section class="whole">
    <h2>Best fits within reach</h2>
    <p><b>${candidate}</b> <span class="quiet">· ${coverage}</span></p>
    ${sample && html`<p class="caution">Sample data: these colleges are invented</p>`}
    ${groups.length > 0 ? groups : paragraphs([NONE_IN_REACH])}
    <p class="quiet">${DISCLAIMER}</p>
  </section>`;
}

function careerBlock({ specialty, why, career }: Arranged['careers'][number]): Markup {
  const rows = careerSections(career).map(
    ({ title, items, warns }) =>
      html`<tr class="${warns && 'caution'}">
        <th scope="row">${title}</th>
        <td>${items.join('; ')}</td>
      </tr>`
  );
  return html`<div class="career">
    <h3>${specialty} <span class="quiet">${why}</span></h3>
    <table>
      ${rows}
    </table>
  </div>`;
}

const rankingRow = (fit: Fit) =>
  html`<tr class="${fit.rank <= LEADER_COUNT && 'leading'}">
    <td class="rank">${fit.rank}</td>
    <th scope="row">${fit.specialty}</th>
    <td class="bar"><div style="width: ${(100 * fit.score) / MAX_SCORE}%"></div></td>
    <td class="score">${fit.score}</td>
    ${fit.seats && html`<td class="seats">${seatCount(fit)}</td>`}
  </tr>`;

/** A ready result for a parent or a mentor. It has seats when the screen has them. */
export function resultDocument(student: NamedStudent, result: Result, reach?: Reach): PdfDocument {
  const arranged = arrange(result, reach?.seats);
  const { caveats, closeCall, leaders, preferences, careers, advice, fits } = arranged;
  const preferenceSection = html`<section class="whole">
    <h2>Your preferences</h2>
    <p class="quiet">${PREFERENCES_NOTE}</p>
    ${preferenceFigure(preferences)}
  </section>`;

  const body = html`<h2>Aim</h2>
    <p class="aim">${result.aim}</p>
    ${caveats.length > 0 && html`<div class="caveats">${paragraphs(caveats)}</div>`}
    <h2>Your top three</h2>
    ${closeCall && paragraphs([closeCall])} ${boxes(leaders, ({ reasons }) => bullets(reasons))}
    ${reach && reachSection(arranged, reach)} ${preferences.length > 0 && preferenceSection}
    <h2>Career suggestions</h2>
    ${careers.map(careerBlock)} ${careers.length > 0 && html`<p class="quiet">${CAREER_NOTE}</p>`}
    ${paragraphs(advice)}
    <section class="rankings whole">
      <h2>Specialty rankings</h2>
      <p class="quiet">${SCORE_NOTE} ${reach && countsNote(reach)}</p>
      <table>
        ${fits.map(rankingRow)}
      </table>
    </section>`;

  return studentDocument({
    title: 'Specialty assessment result',
    filePrefix: 'Specialty-result',
    student,
    date: result.readyAt,
    style: STYLE,
    body,
  });
}
