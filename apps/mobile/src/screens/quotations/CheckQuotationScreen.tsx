import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CheckResult } from './CheckResult';
import { ScopeChips } from './ScopeChips';
import { checkQuotation } from '../../application/quotations/checkQuotation';
import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import { Frame, Scrolling } from '../../components/Frame';
import { Progress } from '../../components/Progress';
import type { QuotationCheck } from '../../domain/quotation/verdict';
import type { StackProps } from '../../navigation/routes';
import { checkTypedQuotation } from '../../validation/quotation';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

/** `id` is the one capture that was searched, if it was not all of them. */
type Answer = Readonly<{ typed: string; id: string | undefined; check: QuotationCheck }>;

export function CheckQuotationScreen({
  route,
  navigation,
}: StackProps<'CheckQuotation'>): ReactElement {
  const id = route.params?.id;
  const archive = useArchive();
  const job = useJob('The check did not finish');
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [answer, setAnswer] = useState<Answer | null>(null);

  function type(text: string): void {
    setTyped(text);
    setProblem(null);
  }

  function submit(): void {
    const checked = checkTypedQuotation(typed);
    if (!checked.ok) return setProblem(checked.message);
    Keyboard.dismiss();
    setAnswer(null);
    job.start(async (signal) => {
      setAnswer({ typed, id, check: await checkQuotation(archive, typed, id, signal) });
    });
  }

  // A verdict must never stand beside other words than those it was given on.
  const check = answer?.typed === typed && answer.id === id ? answer.check : null;
  return (
    <Frame title="Check a quotation">
      <Scrolling>
        <Field
          label="Quotation"
          hint="Use … for words that you left out, and [square brackets] for words that you changed."
          multiline
          autoFocus
          value={typed}
          onChangeText={type}
          error={problem}
          style={styles.input}
          testID="quotation-input"
          {...verbatim}
        />
        <ScopeChips id={id} onChoose={(chosen) => navigation.setParams({ id: chosen })} />
        {job.running ? (
          <Progress label="Checking…" onCancel={job.cancel} cancelTestID="quotation-cancel" />
        ) : (
          <Button label="Check" look="brand" onPress={submit} testID="quotation-submit" />
        )}
        {check && <CheckResult check={check} />}
      </Scrolling>
    </Frame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
});
