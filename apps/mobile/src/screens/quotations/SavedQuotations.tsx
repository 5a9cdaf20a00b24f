import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PlacedQuotation, useSavedQuotations } from './useSavedQuotations';
import { removeQuotation, saveQuotation } from '../../application/quotations/savedQuotations';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { TapGuard } from '../../components/TapGuard';
import { Tappable } from '../../components/Tappable';
import { UndoBar } from '../../components/UndoBar';
import type { Quotation } from '../../domain/capture/details';
import type { Passage } from '../../domain/search/passage';
import type { StackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

type Props = Readonly<{ id: string; onOpen: (passage: Passage) => void }>;
type CardProps = Props & PlacedQuotation & Readonly<{ onRemove: () => void }>;

function QuotationCard({ id, quotation, passage, onOpen, onRemove }: CardProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const words = <AppText numberOfLines={6}>“{quotation.text}”</AppText>;
  return (
    <Panel style={styles.card} testID="saved-quotation">
      {passage ? (
        <Tappable onPress={() => onOpen(passage)} testID="saved-open">
          {words}
        </Tappable>
      ) : (
        words
      )}
      {quotation.comment !== '' && (
        <AppText colour="muted" numberOfLines={6}>
          {quotation.comment}
        </AppText>
      )}
      {passage === null && (
        <Notice
          tone="caution"
          text="These words can no longer be placed in the text. They are kept."
        />
      )}
      <View style={[layout.wrap, styles.actions]}>
        <Button
          label="Copy or edit"
          onPress={() => navigation.push('Quote', { id, quotationId: quotation.id })}
          testID="saved-edit"
        />
        <Button label="Remove" onPress={onRemove} testID="saved-remove" />
      </View>
    </Panel>
  );
}

/** A capture's saved quotations, for its Notes & Tags. */
export function SavedQuotations({ id, onOpen }: Props): ReactElement {
  const archive = useArchive();
  const placed = useSavedQuotations(id);
  const job = useJob('The change was not saved');
  const [removed, setRemoved] = useState<Quotation | null>(null);

  const remove = (quotation: Quotation): void =>
    job.start(async () => {
      await removeQuotation(archive, id, quotation.id);
      setRemoved(quotation);
    });
  const restore = (quotation: Quotation): void =>
    job.start(async () => {
      await saveQuotation(archive, id, quotation);
      setRemoved(null);
    });

  return (
    <View style={layout.stack}>
      <AppText kind="label" colour="muted" role="heading">
        Quotations
      </AppText>
      {placed.length === 0 && (
        <AppText kind="detail" colour="muted">
          Press and hold a paragraph under Text to copy or save a quotation.
        </AppText>
      )}
      <TapGuard layoutKey={placed.length}>
        {placed.map((each) => (
          <QuotationCard
            key={each.quotation.id}
            {...each}
            id={id}
            onOpen={onOpen}
            onRemove={() => remove(each.quotation)}
          />
        ))}
        {removed && <UndoBar removed={removed.text} onUndo={() => restore(removed)} />}
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 4 },
  actions: { justifyContent: 'space-between' },
});
