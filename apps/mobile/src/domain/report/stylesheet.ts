import { markup, type Markup } from './html';

/**
 * Black on white, with weight and rules for emphasis, so that it survives a photocopier. Captures
 * run on from page to page, and a table's head names the capture again after a break.
 */
export const stylesheet = (packageName: string): Markup => markup`
@page { margin: 15mm 18mm 17mm; font: 8.5pt Helvetica, Arial, sans-serif; @bottom-left { content: "${packageName}"; } @bottom-right { content: "Page " counter(page) " of " counter(pages); } }
html { color: #000; background: #fff; font: 9.5pt/1.35 Helvetica, Arial, sans-serif; }
body { max-width: 180mm; margin: 0 auto; overflow-wrap: anywhere; }
@media screen { html { font-size: 15px; } body { max-width: 52rem; padding: 2rem 1rem; } }
h1 { font-size: 1.9em; margin: 0 0 .4em; }
h2 { font-size: 1.25em; margin: 1.4em 0 .5em; break-after: avoid; }
h3 { font-size: 1em; margin: .9em 0 .3em; break-after: avoid; }
p, ul, ol { margin: 0 0 .6em; }
a { color: inherit; text-decoration: none; }
code, pre { font: .88em/1.45 Menlo, Consolas, "DejaVu Sans Mono", monospace; }
pre { margin: 0; padding: .5em .8em; border: 1px solid #999; white-space: pre-wrap; break-inside: avoid; }
header, .whole, .verdict li { break-inside: avoid; }
header { break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: .2em .6em .2em 0; border-top: 1px solid #bbb; text-align: left; vertical-align: top; }
thead th { border-top: 0; border-bottom: 1px solid #000; }
tr { break-inside: avoid; }
tr:has(.typed) { break-inside: auto; }
th[scope=row] { width: 10.5em; white-space: nowrap; }
.facts td { white-space: pre-wrap; }
.facts thead th { font-size: .88em; font-weight: normal; font-style: italic; }
.facts tr:nth-child(-n+2), .facts tr:nth-last-child(-n+3):not(:last-child) { break-after: avoid; }
.index { table-layout: fixed; }
.index small { display: block; font-size: .88em; }
.address { word-break: break-all; }
.name { display: inline-block; margin-right: 1em; }
.typed { unicode-bidi: plaintext; }
.verdict { margin: .7em 0; padding: .6em .9em .1em; border: 1px solid #000; }
.verdict.fault { border-width: 3px; }
.verdict > p:first-child { font-size: 1.1em; font-weight: bold; }
.verdict ul { padding-left: 1.2em; }
.key { margin-top: .8em; }
.changes th[scope=row] { width: 9em; font-weight: normal; }
.changes tr { break-inside: auto; }
.changes td { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
.changes .unchanged { color: #555; }
.changes .folded td { font-style: italic; }
ins { font-weight: bold; text-decoration: underline; }
del { text-decoration: line-through; }
@media screen and (max-width: 36rem) { thead { display: none; } tr, th, td { display: block; } td { padding-top: 0; border: 0; } tr { border-top: 1px solid #bbb; } th { border: 0; } }
`;
