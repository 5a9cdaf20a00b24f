import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { itemsToExport } from '../../../test-utils/citations';
import { describeWith, programPath } from '../../../test-utils/outside';
import { BIBLIOGRAPHY_FORMATS } from '../bibliography';

/** In a process of its own, since under Jest citation-js would load its build for browsers. */
function readWithCitationJs(text) {
  const script = `
    const { Cite } = require('@citation-js/core');
    require('@citation-js/plugin-bibtex');
    require('@citation-js/plugin-ris');
    const text = require('node:fs').readFileSync(0, 'utf8');
    console.log(JSON.stringify(new Cite(text, { generateGraph: false }).data));`;
  return JSON.parse(
    execFileSync(process.execPath, ['-e', script], { input: text, cwd: __dirname })
  );
}

/** A format may drop a comma within a name, and CSL-JSON adds a word joiner to a closing tag. */
const plain = (text) =>
  text
    ?.replace(/\u2060/g, '')
    .replace(/[, ]+/g, ' ')
    .trim();

const nameOf = (name) =>
  plain(
    ['given', 'dropping-particle', 'non-dropping-particle', 'family', 'suffix', 'literal']
      .map((part) => name[part] ?? '')
      .join(' ')
  );

function facts(item) {
  return {
    // citation-js has a wider type for BibLaTeX's @inreference.
    type: item.type.replace('-encyclopedia', ''),
    title: plain(item.title),
    authors: item.author?.map(nameOf),
    editors: item.editor?.map(nameOf),
    // It files a site's name from RIS as a collection, and from BibLaTeX as a publisher.
    container: plain(item['container-title'] ?? item['collection-title'] ?? item.publisher),
    // From RIS it reads only the year of a chapter.
    issued: item.issued?.['date-parts'][0].slice(0, item.type === 'chapter' ? 1 : 3),
    volume: item.volume?.toString(),
    issue: item.issue?.toString(),
    page: item.page,
    doi: item.DOI,
    url: item.URL,
  };
}

describeWith(['testdata'], 'citation-js reads a bibliography back', () => {
  test.each(Object.keys(BIBLIOGRAPHY_FORMATS))('%s gives the same fields', async (format) => {
    // It prints the \vphantom that gives a lone brace its partner, which TeX does not.
    const items = (await itemsToExport()).filter(
      ({ title = '' }) => format !== 'biblatex' || !/[{}]/.test(title)
    );
    const read = readWithCitationJs(BIBLIOGRAPHY_FORMATS[format].write(items));
    expect(read.map(facts)).toEqual(items.map(facts));
  });
});

describeWith(['testdata', 'biber'], 'Biber', () => {
  let folder;
  beforeAll(() => (folder = mkdtempSync(join(tmpdir(), 'biber-'))));
  afterAll(() => rmSync(folder, { recursive: true }));

  test('reads every entry of the .bib, with all its names and its address', async () => {
    const items = await itemsToExport();
    writeFileSync(join(folder, 'all.bib'), BIBLIOGRAPHY_FORMATS.biblatex.write(items));
    const options = ['--tool', '--validate-datamodel', '--output-format=biblatexml'];
    const log = execFileSync(
      programPath('biber'),
      [...options, '--output-file=all.xml', 'all.bib'],
      {
        cwd: folder,
        encoding: 'utf8',
      }
    );
    // The data model wants a date, an author and a title, which a page need not have.
    const complaints = log
      .split('\n')
      .filter((line) => /^(?:WARN|ERROR)(?!.*Missing mandatory)/.test(line));
    expect(complaints).toEqual([]);

    const xml = parseDocument(readFileSync(join(folder, 'all.xml'), 'utf8'), { xmlMode: true });
    const within = (node, name) => DomUtils.getElementsByTagName(`bltx:${name}`, node);
    expect(
      within(xml, 'entry').map((entry) => ({
        names: within(entry, 'name').length,
        url: DomUtils.textContent(within(entry, 'url')),
      }))
    ).toEqual(
      items.map(({ author = [], editor = [], URL = '' }) => ({
        names: author.length + editor.length,
        url: URL,
      }))
    );
  });
});
