const RESOLVER = /^(?:https?:\/\/)?(?:dx\.|www\.)?doi\.org\//i;
const LABEL = /^(?:doi:? ?|info:doi\/|urn:doi:)(?!\.)/i;
const DOI = /^10\.\d{4,9}(?:\.\d+)*\/\S+$/;

/** The bare DOI in a line that holds one, alone, after "doi:" or as a doi.org address. */
export function readDoi(line: string): string | null {
  const unlabelled = line.replace(LABEL, '');
  const doi = RESOLVER.test(unlabelled) ? pathOf(unlabelled) : unlabelled;
  return DOI.test(doi) ? doi : null;
}

function pathOf(address: string): string {
  const [path = ''] = address.replace(RESOLVER, '').split(/[?#]/, 1);
  try {
    return decodeURIComponent(path);
  } catch {
    return '';
  }
}

export function doiAddress(doi: string): string {
  return `https://doi.org/${doi.replace(/[%?#]/g, encodeURIComponent)}`;
}
