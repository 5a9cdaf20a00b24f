import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { Capture } from '../../domain/capture/capture';
import { contentCautions } from '../../domain/capture/cautions';

/** Flags a capture that may be an error page or an empty shell, however intact it is. */
export function Cautions({ capture }: Readonly<{ capture: Capture }>): ReactElement[] {
  return contentCautions(capture).map((text) => <Notice key={text} tone="caution" text={text} />);
}
