import { PAPER } from '~/platform/paper';
import { lightTheme } from '~/styles/theme';

const { primary, accent, text, quiet, border, outline, caution } = lightTheme.colors;

// Colour comes from text and borders alone, since printers and print dialogs drop backgrounds.
export const STYLE = `
@page { size: ${PAPER.width}pt ${PAPER.height}pt; margin: ${PAPER.margin}pt; }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-text-size-adjust: none; }
body { padding: 0 1pt; font: 9.5pt/1.4 Roboto, -apple-system, 'Helvetica Neue', Arial, sans-serif; color: ${text}; overflow-wrap: anywhere; }
header, p, li, tr { break-inside: avoid; }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; }
h1 { font-size: 20pt; line-height: 1.3; }
h2 { margin: 12pt 0 4pt; font-size: 11pt; color: ${accent}; break-after: avoid; }
h3 { margin-bottom: 3pt; font-size: 11pt; line-height: 1.25; }
p + p { margin-top: 3pt; }
.kind { font-weight: bold; color: ${accent}; }
.quiet { color: ${quiet}; }
.aim { font-size: 13pt; font-weight: bold; }
.caveats { margin-top: 8pt; padding-left: 8pt; border-left: 2pt solid ${caution}; color: ${caution}; }
.leaders { display: flex; gap: 8pt; margin-top: 5pt; list-style: none; break-inside: avoid; }
.leaders li { flex: 1; padding: 7pt 8pt; border: 1pt solid ${border}; border-radius: 6pt; }
.rankings { break-inside: avoid; }
.columns { display: flex; align-items: flex-start; gap: 22pt; margin-top: 5pt; }
table { flex: 1; width: 50%; table-layout: fixed; border-collapse: collapse; font-size: 9pt; }
th, td { padding: 1.5pt 0; font-weight: normal; text-align: left; }
.leading th, .leading td { font-weight: bold; }
.rank { width: 17pt; color: ${quiet}; }
.bar { width: 56pt; }
.bar div { border-top: 5pt solid ${outline}; }
.leading .bar div { border-color: ${primary}; }
.score { width: 20pt; text-align: right; }
`;
