import { useNavigation } from '@react-navigation/native';

import { useVersions } from './useVersions';
import type { MenuItem } from '../../components/MenuEntry';
import type { Capture } from '../../domain/capture/capture';
import type { StackNavigation } from '../../navigation/routes';

/** The items of a capture's menu that deal with other captures of its address. */
export function useVersionItems({ id, requestedUrl, finalUrl }: Capture): MenuItem[] {
  const navigation = useNavigation<StackNavigation>();
  const { data: versions = [] } = useVersions(requestedUrl, finalUrl);
  const captureAgain: MenuItem = {
    label: 'Capture again',
    icon: 'refresh',
    testID: 'capture-again',
    startsGroup: true,
    run: () => navigation.push('NewCapture', { url: requestedUrl, startAtOnce: true }),
  };
  const compare: MenuItem = {
    label: 'Compare',
    icon: 'file-compare',
    testID: 'compare',
    run: () => navigation.push('Compare', { id }),
  };
  return versions.length > 1 ? [captureAgain, compare] : [captureAgain];
}
