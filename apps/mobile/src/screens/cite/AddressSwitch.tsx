import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import type { Capture } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ capture: Capture; url: string; onChange: (url: string) => void }>;

/** Swaps between the two addresses of a redirected capture. It asks before it replaces a third. */
export function AddressSwitch({ capture, url, onChange }: Props): ReactElement {
  const { requestedUrl, finalUrl } = capture;
  const ask = useAsk();
  const usesFinal = url === finalUrl;

  async function swap(): Promise<void> {
    if (![requestedUrl, finalUrl, ''].includes(url.trim())) {
      const answer = await ask({
        title: 'Replace this address?',
        message: `The citation will give the final address in place of ${url}`,
        confirm: 'Replace',
        destructive: true,
      });
      if (answer !== 'confirm') return;
    }
    onChange(usesFinal ? requestedUrl : finalUrl);
  }

  return (
    <View style={layout.row}>
      <Button
        label={usesFinal ? 'Use the requested address' : 'Use the final address'}
        icon="swap-horizontal"
        onPress={() => void swap()}
      />
    </View>
  );
}
