import { PAPER } from '~/platform/paper';
import { lightTheme } from '~/styles/theme';

const { primary, accent, text, quiet, caution } = lightTheme.colors;

// Colour comes from text and borders alone, since printers and print dialogs drop backgrounds.
export const PAGE_STYLE = `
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
ul { padding-left: 11pt; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; }
th, td { padding: 1.5pt 0; font-weight: normal; text-align: left; }
.kind { font-weight: bold; color: ${accent}; }
.quiet { color: ${quiet}; }
.caution { color: ${caution}; }
`;
