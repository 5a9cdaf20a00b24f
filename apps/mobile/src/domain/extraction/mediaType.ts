import { computedMIMEType, MIMEType } from 'whatwg-mimetype';

export type ContentKind = 'html' | 'xhtml' | 'text' | 'binary';

type Declared = Readonly<{ type: MIMEType; charset: string | undefined }>;

const HEADER_VALUES = /(?:[^,"]|"(?:[^"\\]|\\.)*"?)+/g;
const PLACEHOLDERS = ['*/*', 'unknown/unknown', 'application/unknown'];
/** Signatures that no text begins with. Plenty of text begins with a bitmap's "BM". */
const UNMISTAKABLE = ['application/pdf', 'image/png', 'image/jpeg', 'image/gif', 'image/webp'];

/** Reads a header that may have been repeated as Fetch does: the last usable value wins. */
function declaredType(contentType: string | null): Declared | null {
  const values: string[] = contentType?.match(HEADER_VALUES) ?? [];
  return values.reduce<Declared | null>((earlier, value) => {
    const type = MIMEType.parse(value);
    if (type === null || PLACEHOLDERS.includes(type.essence)) return earlier;
    const inherited = earlier?.type.essence === type.essence ? earlier.charset : undefined;
    return { type, charset: type.parameters.get('charset') ?? inherited };
  }, null);
}

function kindOf(type: MIMEType): ContentKind {
  if (type.essence === 'text/html') return 'html';
  if (type.essence === 'application/xhtml+xml') return 'xhtml';
  if (type.type === 'image') return 'binary';
  const isText =
    type.type === 'text' || type.isXML() || type.isJavaScript() || /[/+]json$/.test(type.essence);
  return isText ? 'text' : 'binary';
}

export function isHtml(contentType: string | null): boolean {
  const declared = declaredType(contentType);
  return declared !== null && ['html', 'xhtml'].includes(kindOf(declared.type));
}

export function declaredCharset(contentType: string | null): string | undefined {
  return declaredType(contentType)?.charset;
}

/** How to read a body. Text that comes with no usable type is taken for HTML. */
export function contentKind(bytes: Uint8Array, contentType: string | null): ContentKind {
  const declared = declaredType(contentType);
  const sniffed = computedMIMEType(bytes);
  if (declared === null) return kindOf(sniffed) === 'binary' ? 'binary' : 'html';
  return UNMISTAKABLE.includes(sniffed.essence) ? 'binary' : kindOf(declared.type);
}

/** The type to give a body as a file. Servers often call a PDF or a picture something else. */
export function fileType(bytes: Uint8Array, contentType: string | null): string {
  const sniffed = computedMIMEType(bytes);
  if (UNMISTAKABLE.includes(sniffed.essence)) return sniffed.essence;
  const declared = declaredType(contentType)?.type;
  if (!declared) return kindOf(sniffed) === 'binary' ? sniffed.essence : 'text/html';
  return kindOf(declared) === 'xhtml' ? 'text/html' : declared.essence;
}
