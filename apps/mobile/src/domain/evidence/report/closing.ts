import { CAPTURED_LIST, MANIFEST, TAG_MANIFEST } from '../bag';
import { code, markup, type Markup } from './html';

const LISTS = [TAG_MANIFEST, MANIFEST, CAPTURED_LIST];

const eachList = (command: string): string => LISTS.map((list) => `${command} ${list}`).join('\n');

const POWERSHELL = `Get-Content ${LISTS.join(', ')} |
  ForEach-Object {
    $hash, $file = $_ -split '  ', 2
    $ok = (Test-Path $file) -and (Get-FileHash $file).Hash -eq $hash
    if ($ok) { "$($file): OK" } else { "$($file): FAILED" }
  }`;

export function closingSection(packageName: string): Markup {
  return markup`<section>
<h2>Method</h2>
<p>For each capture, the app sent one HTTPS request without cookies and followed any redirects. It ran no script and fetched no image, style sheet or other resource. It stored the body of the response byte for byte and recorded its SHA-256 hash. It also wrote a receipt that holds the address, the time and that hash. The SHA-256 of the receipt is the capture's <b>fingerprint</b>. The app hashed each page and receipt again when it made this package. The citation, tags and notes can be edited by the user, and the fingerprint does not cover them.</p>
<p>Opening a captured ${code('.html')} file in a browser runs the site's scripts and contacts the site. To read a page without that, open the ${code('text.txt')} beside it, which holds the text that was extracted at capture.</p>
<h2>What this report shows, and its limits</h2>
<p>Where a capture is marked intact, its file matches the SHA-256 that the app recorded when it saved it, and the app reports that it received the file from the stated address at the stated time, by the device's clock.</p>
<p>That does not prove the time, that the server sent the page, that the body was complete where no length was checked, what a browser would have shown, or that the device's owner did not change both the file and its hash. A fingerprint that was sent to someone else soon after the capture is an outside record: if it equals the one here, the address, time and page are the same as they were then.</p>
<h2>How to check the files</h2>
<ol>
<li>Unpack the ZIP file, and open a terminal in the folder ${code(packageName)}.</li>
<li>Run the commands for your system. Every line of their output should end in OK. The first two lists describe the files as they were packed. The third, ${code(CAPTURED_LIST)}, holds the hashes recorded at capture, so it fails for a page that is altered or missing.</li>
<li>Compare each fingerprint in this report with any that you were sent earlier, and with the hash beside its ${code('receipt.json')} in the third list. The receipt is plain text that states the address, the time and the page's hash.</li>
</ol>
<h3>macOS (Terminal)</h3>
<pre id="macos">${eachList('shasum -a 256 -c')}</pre>
<h3>Windows (PowerShell)</h3>
<pre id="windows">${POWERSHELL}</pre>
<h3>Linux</h3>
<pre id="linux">${eachList('sha256sum -c')}</pre>
</section>
`;
}
