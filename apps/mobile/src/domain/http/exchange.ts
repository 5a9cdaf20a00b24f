/** Header values by lower-case name. A repeated header is joined with ", ". */
export type HeaderMap = ReadonlyMap<string, string>;

export type Redirect = Readonly<{ url: string; status: number; location: string }>;
export type Unpacked = 'yes' | 'no' | 'unknown';

/** One capture's whole conversation with the server. */
export type Exchange = Readonly<{
  finalUrl: string;
  redirects: readonly Redirect[];
  startedAt: number;
  completedAt: number;
  requestHeaders: Readonly<Record<string, string>>;
  status: number;
  headers: HeaderMap;
  unpacked: Unpacked;
  lengthChecked: boolean;
}>;
