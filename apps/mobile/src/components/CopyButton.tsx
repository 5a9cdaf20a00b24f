import { setStringAsync, StringFormat } from 'expo-clipboard';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';

import { Button } from './Button';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'look' | 'disabled' | 'testID'> &
  Readonly<{ text: string; isHtml?: boolean }>;

const SHOWN_MS = 2000;

export function CopyButton({ label, text, isHtml, ...rest }: Props): ReactElement {
  const [outcome, setOutcome] = useState<'Copied' | 'Could not copy' | null>(null);
  useEffect(() => {
    const timer = outcome ? setTimeout(() => setOutcome(null), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copy(): Promise<void> {
    const inputFormat = isHtml ? StringFormat.HTML : StringFormat.PLAIN_TEXT;
    const copied = await setStringAsync(text, { inputFormat }).catch(() => false);
    setOutcome(copied ? 'Copied' : 'Could not copy');
  }

  const icon = outcome === 'Copied' ? 'check' : 'content-copy';
  return <Button label={outcome ?? label} icon={icon} onPress={copy} {...rest} />;
}
