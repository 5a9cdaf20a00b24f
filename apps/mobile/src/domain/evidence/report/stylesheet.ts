import type { Markup } from './html';

/** Black on white, with weight and rules for emphasis, so that it survives a photocopier. */
export const STYLESHEET: Markup = {
  html: `
@page { margin: 18mm 18mm 20mm; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8.5pt Helvetica, Arial, sans-serif; } }
html { color: #000; background: #fff; font: 10pt/1.4 Helvetica, Arial, sans-serif; }
body { max-width: 180mm; margin: 0 auto; overflow-wrap: anywhere; }
@media screen { html { font-size: 15px; } body { max-width: 52rem; padding: 2rem 1rem; } }
h1 { font-size: 1.9em; margin: 0 0 .4em; }
h2 { font-size: 1.25em; margin: 1.6em 0 .5em; break-after: avoid; }
h3 { font-size: 1em; margin: 1.1em 0 .3em; break-after: avoid; }
p, ul, ol { margin: 0 0 .6em; }
a { color: inherit; text-decoration: none; }
code, pre { font: .88em/1.45 Menlo, Consolas, "DejaVu Sans Mono", monospace; }
pre { margin: 0; padding: .5em .8em; border: 1px solid #999; white-space: pre-wrap; break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: .3em .6em .3em 0; border-top: 1px solid #bbb; text-align: left; vertical-align: top; }
tr { break-inside: avoid; }
th[scope=row] { width: 11em; }
.facts td { white-space: pre-wrap; }
.index th { border-top: 0; border-bottom: 1px solid #000; }
.index small { display: block; font-size: .88em; }
.verdict { margin: .9em 0; padding: .7em .9em .2em; border: 1px solid #000; }
.verdict.fault { border-width: 3px; }
.verdict > p:first-child { font-size: 1.1em; font-weight: bold; }
.verdict ul { padding-left: 1.2em; }
@media print { section { break-before: page; } section > h2:first-child { margin-top: 0; } }
`,
};
