import type { Preference } from '@mcg/core';

import { type Markup, html } from '~/components/pdf/html';
import { lightTheme } from '~/styles/theme';

import { placeOnScale } from '../presentation';

const { accent, border, outline } = lightTheme.colors;

function mark(mean: number): Markup {
  const color = mean > 3 ? accent : outline;
  const [least, neutral, most, own] = [1, 3, 5, mean].map(placeOnScale);
  return html`<svg width="100%" height="20">
    <line x1="${least}" x2="${most}" y1="10" y2="10" stroke="${border}" />
    <line x1="${neutral}" x2="${neutral}" y1="0" y2="20" stroke="${outline}" />
    <line x1="${neutral}" x2="${own}" y1="10" y2="10" stroke="${color}" stroke-width="4" />
    <circle cx="${own}" cy="10" r="5" fill="${color}" />
  </svg>`;
}

const row = ({ label, mean }: Preference) =>
  html`<tr>
    <th scope="row">${label}</th>
    <td class="scale quiet">${mean === null ? 'Not answered' : mark(mean)}</td>
  </tr>`;

const column = (preferences: Preference[]) =>
  html`<table>
    <tr>
      <td></td>
      <td class="scale">
        <div class="ends quiet"><span>Less</span><span>More</span></div>
      </td>
    </tr>
    ${preferences.map(row)}
  </table>`;

/** The picture of `PreferenceChart`, in two columns. */
export function preferenceFigure(preferences: Preference[]): Markup {
  const half = Math.ceil(preferences.length / 2);
  return html`<div class="columns">
    ${column(preferences.slice(0, half))}${column(preferences.slice(half))}
  </div>`;
}
