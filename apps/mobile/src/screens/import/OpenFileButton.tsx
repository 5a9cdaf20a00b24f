import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { chooseFile, type OutsideFile } from '../../application/imports/chooseFile';
import { Button } from '../../components/Button';
import type { StackNavigation } from '../../navigation/routes';

type Props = Readonly<{
  label?: string;
  /** On the screen that shows a file, the next file takes its place. */
  replaces?: boolean;
  /** Leaves off the outline, beside an action that matters more. */
  quiet?: boolean;
  testID: string;
}>;

export function OpenFileButton(props: Props): ReactElement {
  const { label = 'Open a backup or package', replaces, quiet, testID } = props;
  const navigation = useNavigation<StackNavigation>();
  function open(file: OutsideFile | null): void {
    if (!file) return;
    if (replaces) navigation.replace('Import', { file });
    else navigation.push('Import', { file });
  }
  return (
    <Button
      label={label}
      look={quiet ? undefined : 'outline'}
      onPress={() => void chooseFile().then(open)}
      testID={testID}
    />
  );
}
