import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NameList } from './useNameList';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import type { Author } from '../../domain/citation/fields';
import { wholeName } from '../../domain/citation/names';
import { layout } from '../../theme/metrics';

export type NameRole = 'author' | 'editor';

type Props = Readonly<{
  role: NameRole;
  name: Author;
  index: number;
  count: number;
  list: NameList;
  onBlur: () => void;
}>;

const TITLES = { author: 'Author', editor: 'Editor' } as const;

export function NameFields({ role, name, index, count, list, onBlur }: Props): ReactElement {
  const isWhole = 'literal' in name;
  const isNew = index === count - 1 && wholeName(name) === '';
  const which = `${role} ${index + 1}`;
  const joinLabel = list.wasInAList(index) ? 'Undo the split' : 'An organisation? Keep it whole';
  const part = (
    label: string,
    value: string,
    edited: (text: string) => Author,
    autoFocus = false
  ): ReactElement => (
    <View style={layout.fill}>
      <Field
        label={`${TITLES[role]} ${index + 1}${label}`}
        value={value}
        onChangeText={(text) => list.edit(index, edited(text))}
        onBlur={onBlur}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </View>
  );
  return (
    <View testID={`cite-${role}`}>
      <View style={[layout.row, styles.names]}>
        {isWhole ? (
          part('', name.literal, (literal) => ({ literal }))
        ) : (
          <>
            {part(' family name', name.family, (family) => ({ ...name, family }), isNew)}
            {part(' given name', name.given, (given) => ({ ...name, given }))}
          </>
        )}
        <Button
          label={`Remove ${which}`}
          icon="close"
          iconOnly
          onPress={() => list.remove(index)}
        />
      </View>
      <View style={styles.actions}>
        <View style={[layout.fill, layout.row]}>
          <Button
            label={isWhole ? 'A person? Split the name' : joinLabel}
            icon={isWhole ? 'account-outline' : 'domain'}
            onPress={() => list.switchForm(index)}
            testID={`${role}-switch`}
          />
        </View>
        {index > 0 && (
          <Button
            label={`Move ${which} up`}
            icon="arrow-up"
            iconOnly
            onPress={() => list.swapWithNext(index - 1)}
          />
        )}
        {index < count - 1 && (
          <Button
            label={`Move ${which} down`}
            icon="arrow-down"
            iconOnly
            onPress={() => list.swapWithNext(index)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
