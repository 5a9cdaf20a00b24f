import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CITATION_STYLE } from '../../application/preferences';
import { newQuotationId, saveQuotation } from '../../application/quotations/savedQuotations';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Scrolling } from '../../components/Frame';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import type { Quotation } from '../../domain/capture/details';
import type { CitationStyle } from '../../domain/citation/styles';
import { quotedWithReference } from '../../domain/quotation/quotedWithReference';
import type { Anchor } from '../../domain/quotation/savedQuotations';
import type { Quotable } from '../../domain/quotation/selection';
import { messageOf } from '../../support/errors';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { usePreference } from '../shared/usePreference';

type Props = Readonly<{
  record: CaptureRecord;
  /** Null until some words are chosen. */
  anchor: Anchor | null;
  /** Absent if a saved passage can no longer be placed. */
  paragraph: Quotable | undefined;
  saved?: Quotation;
  prompt?: string;
  children: ReactNode;
}>;

/** What can be done with a passage. As with a note, a typed comment is saved on leaving. */
export function QuoteForm({
  record,
  anchor,
  paragraph,
  saved,
  prompt,
  children,
}: Props): ReactElement {
  const archive = useArchive();
  const navigation = useNavigation();
  const [style = CITATION_STYLE.initial] = usePreference<CitationStyle>(CITATION_STYLE);
  const [identity] = useState(() => saved ?? { id: newQuotationId(), savedAt: Date.now() });
  const [comment, setComment] = useState(saved?.comment ?? '');
  const [problem, setProblem] = useState<string | null>(null);

  async function save(): Promise<boolean> {
    try {
      if (!anchor) throw new Error('Tap the words that this comment is on.');
      await saveQuotation(archive, record.capture.id, { ...identity, ...anchor, comment });
      return true;
    } catch (error) {
      setProblem(messageOf(error));
      return false;
    }
  }
  useLeaveGuard(comment !== (saved?.comment ?? ''), save);

  async function saveAndClose(): Promise<void> {
    if ((await save()) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {prompt !== undefined && (
        <AppText colour="muted" role="status" style={layout.inset}>
          {prompt}
        </AppText>
      )}
      <Scrolling>{children}</Scrolling>
      <Footer>
        <View style={[layout.wrap, styles.copies]}>
          <CopyButton
            label="Copy"
            text={anchor?.text ?? ''}
            disabled={!anchor}
            testID="quote-copy"
          />
          <CopyButton
            label="Copy with reference"
            text={anchor ? quotedWithReference(anchor, paragraph, record, style) : ''}
            isHtml
            disabled={!anchor}
            testID="quote-copy-reference"
          />
        </View>
        <Field
          label="Comment"
          hideLabel
          placeholder="Comment (optional)"
          multiline
          value={comment}
          onChangeText={setComment}
          error={problem}
          style={styles.comment}
          beside={
            <Button
              label="Save"
              look="brand"
              disabled={!anchor}
              onPress={() => void saveAndClose()}
              testID="quote-save"
            />
          }
          testID="quote-comment"
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  copies: { columnGap: 24, marginTop: -12, marginBottom: -8 },
  comment: { maxHeight: 110 },
});
