import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { NameFields, type NameRole } from './NameFields';
import { useNameList } from './useNameList';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TapGuard } from '../../components/TapGuard';
import { UndoBar } from '../../components/UndoBar';
import type { Author } from '../../domain/citation/fields';
import { wholeName } from '../../domain/citation/names';
import { layout } from '../../theme/metrics';

type Props = Readonly<{
  role: NameRole;
  names: readonly Author[];
  error: string | undefined;
  onChange: (names: readonly Author[]) => void;
  onBlur: () => void;
}>;

/** A paper can have hundreds of authors, and no style prints more than about this many. */
const NAMES_AT_ONCE = 21;

export function NamesEditor({ role, names, error, onChange, onBlur }: Props): ReactElement {
  const list = useNameList(names, onChange);
  const [shown, setShown] = useState(NAMES_AT_ONCE);
  const hidden = names.length - shown;

  function add(): void {
    setShown(Math.max(shown, names.length + 1));
    onChange([...names, { family: '', given: '' }]);
  }

  const rows = names
    .slice(0, shown)
    .map((name, index) => (
      <NameFields key={index} {...{ role, name, index, list, onBlur }} count={names.length} />
    ));
  if (list.removed) {
    const removed = wholeName(list.removed.name) || `Empty ${role}`;
    rows.splice(
      list.removed.index,
      0,
      <UndoBar key="undo" removed={removed} onUndo={list.undoRemoval} />
    );
  }

  return (
    <View style={layout.tight}>
      <TapGuard layoutKey={list.moves}>
        {rows}
        {error !== undefined && <Notice tone="alarm" text={error} />}
        <View style={layout.wrap}>
          {hidden > 0 ? (
            <Button
              label={`Show more ${role}s (${hidden})`}
              look="outline"
              onPress={() => setShown(shown * 2)}
            />
          ) : (
            <Button
              label={`Add ${role}`}
              icon="plus"
              look="outline"
              onPress={add}
              testID={`${role}-add`}
            />
          )}
          {list.splittable > 1 && (
            <Button
              label="Split all names"
              look="outline"
              onPress={list.splitAll}
              testID={`${role}-split-all`}
            />
          )}
        </View>
      </TapGuard>
    </View>
  );
}
