import { code, markup, type Markup } from './html';
import { CAPTURED_LIST, MANIFEST, TAG_MANIFEST } from '../formats/bag';

const LISTS = [TAG_MANIFEST, MANIFEST, CAPTURED_LIST];

/** Only failures are named, since one would be lost among thousands of lines that say OK. */
const eachList = (program: string): string =>
  LISTS.map((list, i) => `${program} --quiet -c ${list} && echo 'Check ${i + 1}: OK'`).join('\n');

const POWERSHELL = `$n = 0
${LISTS.map((list) => `'${list}'`).join(', ')} | ForEach-Object {
  $n++
  $failed = Get-Content $_ -ErrorAction Stop | ForEach-Object {
    $hash, $file = $_ -split ' +', 2
    if (!(Test-Path $file) -or (Get-FileHash $file).Hash -ne $hash) { "FAILED: $file" }
  }
  if ($failed) { $failed } else { "Check $($n): OK" }
}`;

export function closingSection(packageName: string): Markup {
  return markup`<section>
<h2>Method</h2>
<p>For each capture, the app sent one HTTPS request without cookies and followed any redirects. It ran no script and fetched no image, style sheet or other resource. It stored the body of the response byte for byte and recorded its SHA-256 hash. It also wrote a receipt that holds the address, the time and that hash. The SHA-256 of the receipt is the capture's <b>fingerprint</b>. The app hashed each page and receipt again when it made this package. The fingerprint does not cover the title and text that the app extracted, the log of earlier checks, or the citation, tags and notes, which the user can edit.</p>
<p>Opening a captured ${code('.html')} file in a browser runs the site's scripts and contacts the site. To read a page without that, open the ${code('text.txt')} beside it, which holds the text that the app extracted from it, with any hidden text marked and apart.</p>
<h2>What this report shows, and its limits</h2>
<p>Where a capture is marked intact, its file matches the SHA-256 that the app recorded when it saved it, and the app reports that it received the file from the stated address at the stated time, by the device's clock.</p>
<p>That does not prove the time, that the server sent the page, that the body was complete where no length was checked, what a browser would have shown, or that the device's owner did not change both the file and its hash. A fingerprint that was sent to someone else soon after the capture is an outside record: if it equals the one here, the address, time and page are the same as they were then.</p>
</section>
<section class="whole">
<h2>How to check the files</h2>
<p>The Page Archive app can check this package without a terminal: in its Settings, choose <i>Open a backup or package</i>. It names any file that was changed, added or removed, and compares a fingerprint that you paste. Without the app:</p>
<ol>
<li>Unpack the ZIP file, and open a terminal in the folder ${code(packageName)}.</li>
<li>Run the commands for your system. They should print OK for checks 1, 2 and 3, and they name any file that fails. The first two compare the files with their hashes as they were packed. The third uses the hashes recorded at capture, so it fails for a page that is altered or missing. None of the three notices a file that was added, so rely only on files that ${code(MANIFEST)} lists.</li>
<li>Compare each fingerprint in this report with any that you were sent earlier, and with the hash beside its ${code('receipt.json')} in ${code(CAPTURED_LIST)}. The receipt is plain text: see that it states the same address, time and page hash as this report.</li>
</ol>
<h3>macOS (Terminal)</h3>
<pre id="macos">${eachList('shasum -a 256')}</pre>
<h3>Windows (PowerShell)</h3>
<pre id="windows">${POWERSHELL}</pre>
<h3>Linux</h3>
<pre id="linux">${eachList('sha256sum')}</pre>
</section>
`;
}
