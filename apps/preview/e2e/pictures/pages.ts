/** Pages written for the README's pictures. The bodies that publish them are made up. */
function page({ site, author, date, title, body }) {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title>
    <meta name="author" content="${author}"><meta property="og:site_name" content="${site}">
    <meta property="article:published_time" content="${date}">
    <style>${'.nav a { color: #234; margin: 0 1em }\n'.repeat(900 + 20 * title.length)}</style>
    <nav><a href="/">Home</a> <a href="/news">News</a> <a href="/data">Data</a></nav>
    <main><article><h1>${title}</h1>${body}</article></main>
    <footer><a href="/contact">Contact</a> <a href="/privacy">Privacy</a></footer>`;
}

export const floodReport = ({ homes, promise }) =>
  page({
    site: 'Estuary Review',
    author: 'Harbour Survey Office',
    date: '2026-11-03',
    title: 'Sea wall will not hold a spring tide by 2040, survey finds',
    body: `<p>The wall that protects the lower town has sunk by 14 centimetres since it was last
      raised, and ${homes} homes now lie below the level of the highest tides.</p>
      <p>Surveyors measured it at 212 points over the summer. They found the worst settlement
      beside the old ferry slip, where it stands on reclaimed marsh.<sup><a href="#n1">1</a></sup></p>
      <h2>What the repairs would cost</h2>
      <p>Raising the whole length by half a metre would take three winters. The harbour board
      ${promise} begin the work next spring, starting with the two lowest sections.</p>
      <table><tr><th>Section<th>Sunk by<th>Cost<tr><td>Ferry slip<td>14 cm<td>£2.1m
      <tr><td>Fish quay<td>9 cm<td>£1.4m<tr><td>North bank<td>4 cm<td>£0.8m</table>
      <p>The full measurements will be laid before the board at its meeting in January.</p>`,
  });

const NOTICE = `<p>This notice sets out the rules that apply from the first of April, and replaces
  all earlier ones. It explains who needs a licence, how to apply for one, and how long a decision
  takes.</p><p>Anyone who holds a licence today may go on using it until it expires.</p>`;

export const OTHER_PAGES = [
  ['records', 'Minutes of the harbour board, October 2026', 'minutes'],
  ['ferries', 'Winter timetable and fares for the estuary ferry', 'chapter 2'],
  ['rivers', 'Abstraction licences: guidance for landowners', 'water law'],
].map(([host, title, tag]) => ({
  host,
  tag,
  html: page({ site: host, author: 'Harbour Board', date: '2026-10-12', title, body: NOTICE }),
}));
