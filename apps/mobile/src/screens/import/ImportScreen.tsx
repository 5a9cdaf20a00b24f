import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckedFile } from './CheckedFile';
import { ImportDone } from './ImportDone';
import { OpenFileButton } from './OpenFileButton';
import { useImport } from './useImport';
import type { Progress as Counted } from '../../application/archive';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Frame, Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import type { StackProps } from '../../navigation/routes';
import { outOf } from '../../support/display';
import { layout } from '../../theme/metrics';

type StepsProps = Readonly<{ verb: string; progress: Counted | null; onCancel: () => void }>;

function Steps({ verb, progress, onCancel }: StepsProps): ReactElement {
  const count = progress && `: ${outOf(progress.done, progress.total)}`;
  return (
    <Progress
      label={`${verb}${count ?? '…'}`}
      fraction={progress ? progress.done / progress.total : 0}
      onCancel={onCancel}
      cancelTestID="import-cancel"
    />
  );
}

function Content({ route, navigation }: StackProps<'Import'>): ReactElement {
  const { refusal, check, summary, checking, importing, confirm } = useImport(route.params.file);
  if (refusal !== null) {
    return (
      <Scrolling>
        <Notice tone="alarm" text={`${refusal} Nothing was changed.`} testID="import-error" />
        <OpenFileButton label="Open another file" replaces testID="import-another" />
      </Scrolling>
    );
  }
  if (!check) {
    return (
      <View style={layout.padded}>
        <Steps verb="Checking" progress={checking.progress} onCancel={() => navigation.goBack()} />
      </View>
    );
  }
  if (summary && !importing.running) {
    return <ImportDone check={check} summary={summary} onRetry={confirm} />;
  }
  return (
    <>
      <CheckedFile check={check} />
      <Footer>
        {importing.running && (
          <Steps verb="Importing" progress={importing.progress} onCancel={importing.cancel} />
        )}
        <Button
          label="Import"
          icon="import"
          look="brand"
          disabled={importing.running || check.captures.length === 0}
          onPress={confirm}
          testID="import-confirm"
        />
      </Footer>
    </>
  );
}

export function ImportScreen(props: StackProps<'Import'>): ReactElement {
  return (
    <Frame title="Backup or package">
      <Content key={props.route.params.file.uri} {...props} />
    </Frame>
  );
}
