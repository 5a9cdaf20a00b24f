import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCaptures } from '../../application/library/browse';
import { Chip } from '../../components/Chip';
import { Field, verbatim } from '../../components/Field';
import { Tappable } from '../../components/Tappable';
import { layout } from '../../theme/metrics';
import { CaptureName } from '../shared/CaptureName';
import { LIVE, useRead } from '../shared/reads';
import { useRecord } from '../shared/useRecord';
import { useSearchText } from '../shared/useSearchText';

type Props = Readonly<{ id: string | undefined; onChoose: (id: string | undefined) => void }>;

const CHOICES_SHOWN = 5;

function Chosen({ id }: Readonly<{ id: string }>): ReactElement {
  const { data } = useRecord(id);
  return <View testID="quotation-scope">{data && <CaptureName capture={data.capture} />}</View>;
}

function Chooser({ onChoose }: Readonly<{ onChoose: (id: string) => void }>): ReactElement {
  const search = useSearchText();
  const { data } = useRead([LIVE, 'choices', search.settled], (archive) =>
    listCaptures(archive, { sort: 'newest', search: search.settled })
  );
  return (
    <View>
      <Field
        label="Which capture?"
        placeholder="Search by title or domain"
        value={search.typed}
        onChangeText={search.type}
        hint={data?.rows.length === 0 ? 'No capture matches. Try fewer words.' : undefined}
        testID="scope-search"
        {...verbatim}
      />
      {data?.rows.slice(0, CHOICES_SHOWN).map((capture) => (
        <Tappable
          key={capture.id}
          onPress={() => onChoose(capture.id)}
          style={styles.choice}
          testID="scope-choice"
        >
          <CaptureName capture={capture} />
        </Tappable>
      ))}
    </View>
  );
}

/** Whether to check against every capture or one, and which. Until one is chosen, it is all. */
export function ScopeChips({ id, onChoose }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  function choose(chosen: string | undefined): void {
    setChoosing(false);
    onChoose(chosen);
  }
  return (
    <View>
      <View role="radiogroup" aria-label="Check against" style={layout.chips}>
        <Chip
          label="All captures"
          selected={id === undefined}
          onPress={() => choose(undefined)}
          testID="scope-all"
        />
        <Chip
          label="One capture…"
          selected={id !== undefined}
          onPress={() => setChoosing(!isChoosing)}
          testID="scope-one"
        />
      </View>
      {isChoosing ? <Chooser onChoose={choose} /> : id !== undefined && <Chosen id={id} />}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: 8 } });
