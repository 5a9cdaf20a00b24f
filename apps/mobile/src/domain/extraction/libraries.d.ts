// Neither package ships types. These cover what the app calls.

declare module 'html-encoding-sniffer' {
  export default function sniffEncoding(
    bytes: Uint8Array,
    options: {
      transportLayerEncodingLabel?: string;
      defaultEncoding?: string;
      maxPrescanBytes?: number;
    }
  ): string;
}

declare module 'whatwg-mimetype' {
  export class MIMEType {
    static parse(value: string): MIMEType | null;
    readonly type: string;
    readonly essence: string;
    readonly parameters: {
      get(name: string): string | undefined;
    };
    isXML(): boolean;
    isJavaScript(): boolean;
  }
  export function computedMIMEType(resource: Uint8Array): MIMEType;
}
