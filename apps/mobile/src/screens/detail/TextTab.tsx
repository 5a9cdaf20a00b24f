import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CaptureHeader } from './CaptureHeader';
import { useIsWebPage } from './useIsWebPage';
import { useSummary } from './useSummary';
import type { Opening } from '../../application/library/opening';
import { Empty, Loading } from '../../components/States';
import type { Capture } from '../../domain/capture/capture';
import { contentCautions } from '../../domain/capture/cautions';
import type { StackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { useSavedPassages } from '../quotations/useSavedQuotations';
import { Reader } from '../reading/Reader';
import { Cautions } from '../shared/Cautions';

type Props = Readonly<{ capture: Capture; opening: UseQueryResult<Opening>; factsOpen: boolean }>;

function NoText({ capture }: Readonly<{ capture: Capture }>): ReactElement {
  const text = useIsWebPage(capture)
    ? 'The stored file can still be verified, viewed as source and exported.'
    : 'Choose “Open with…” in the menu to see the file. It can also be verified and exported.';
  return <Empty icon="text-box-remove-outline" title="No readable text" text={text} />;
}

export function TextTab({ capture, opening, factsOpen }: Props): ReactElement {
  const summary = useSummary(capture.id);
  const quotations = useSavedPassages(capture.id);
  const navigation = useNavigation<StackNavigation>();
  const header = <CaptureHeader capture={capture} open={factsOpen} />;
  return (
    <>
      {contentCautions(capture).length > 0 && (
        <ScrollView style={styles.cautions} contentContainerStyle={[layout.inset, styles.notices]}>
          <Cautions capture={capture} />
        </ScrollView>
      )}
      {opening.data && summary.data ? (
        <Reader
          id={capture.id}
          summary={summary.data}
          opening={opening.data}
          header={header}
          factsOpen={factsOpen}
          quotations={quotations}
          onLongPress={(block) => navigation.navigate('Quote', { id: capture.id, block })}
          empty={<NoText capture={capture} />}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={layout.inset}>
          {header}
          <Loading read={summary.error ? summary : opening} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At a large system text size a caution would otherwise leave no room for the page.
  cautions: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  notices: { gap: 8, paddingTop: 8 },
});
