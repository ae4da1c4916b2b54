import { lightTheme } from '~/styles/theme';

const { primary, quiet, border, outline, caution, good } = lightTheme.colors;

export const STYLE = `
.aim { font-size: 12pt; font-weight: bold; }
.caveats { margin-top: 8pt; padding-left: 8pt; border-left: 2pt solid ${caution}; color: ${caution}; }
.whole { break-inside: avoid; }
.boxes { display: flex; gap: 8pt; margin: 5pt 0; break-inside: avoid; }
.boxes > div { flex: 1; padding: 7pt 8pt; border: 1pt solid ${border}; border-radius: 6pt; }
.within { font-weight: bold; color: ${good}; }
.boxes .note { display: block; }
.seats .note::before { content: '· '; }
.columns { display: flex; align-items: flex-start; gap: 22pt; margin-top: 5pt; }
.columns table { flex: 1; width: 50%; table-layout: fixed; }
.leading th, .leading .score { font-weight: bold; }
.rank { width: 17pt; color: ${quiet}; }
.rankings th { width: 175pt; }
.bar div { border-top: 5pt solid ${outline}; }
.leading .bar div { border-color: ${primary}; }
.score { width: 22pt; text-align: right; }
.seats { width: 250pt; padding-left: 12pt; }
.rankings table { margin-top: 4pt; table-layout: fixed; }
.rankings th, .rankings td { padding-top: 3pt; padding-bottom: 3pt; }
.scale { width: 110pt; padding: 0; }
.scale svg { display: block; }
.ends { display: flex; justify-content: space-between; }
.career { margin-bottom: 7pt; padding-top: 5pt; border-top: 1pt solid ${border}; break-inside: avoid; }
.career h3 span { font-size: 9pt; font-weight: normal; }
.career th { width: 120pt; padding-right: 6pt; font-weight: bold; }
.career th, .career td { vertical-align: top; }
`;
