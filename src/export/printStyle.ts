/** The page size is left to the printer, so that the same document fills A4 and Letter. */
export const PRINT_STYLE = `
@page { margin: 16mm 18mm; }
html { -webkit-text-size-adjust: none; }
body {
  margin: 0; color: #1b1f21; overflow-wrap: anywhere; font-variant-ligatures: none;
  font: 12pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
}
article + article { break-before: page; }
header { margin-bottom: 14pt; padding-bottom: 9pt; border-bottom: 0.75pt solid #c9c4b8; }
h1 { margin: 0; font-size: 22pt; line-height: 1.15; }
h2 { margin: 0 0 2pt; font-size: 10.5pt; }
p { margin: 0; }
.artist { margin-top: 2pt; color: #5f6668; }
.facts { margin-top: 7pt; font-size: 10.5pt; font-weight: 600; white-space: pre-wrap; }
.columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20pt; }
.stanza { margin-bottom: 14pt; }
.unbroken, .line, pre { break-inside: avoid; }
.line { margin-bottom: 2pt; padding-inline-start: 1.5em; }
.line > :first-child { margin-inline-start: -1.5em; }
.line, .word { display: flex; flex-wrap: wrap; align-items: flex-end; }
.word, .segment { max-width: 100%; }
.token, .lyric { display: block; min-height: 1.3em; white-space: pre-wrap; }
.token { padding-top: 2pt; padding-inline-end: 0.55em; font-size: 11pt; line-height: 1.15; min-height: 1.15em; color: #5f6668; }
.chord { color: #0a6c64; font-weight: 700; }
.connected { display: flex; }
.connected::after { content: ''; flex: 1; height: 0.72em; border-bottom: 0.5pt solid #9aa0a2; }
.comment { margin: 2pt 0; color: #5f6668; font-size: 10.5pt; font-style: italic; }
pre { margin: 3pt 0; font-family: Menlo, 'Droid Sans Mono', monospace; line-height: 1.2; white-space: pre-wrap; }
footer { color: #5f6668; font-size: 8.5pt; white-space: pre-line; }
`;
