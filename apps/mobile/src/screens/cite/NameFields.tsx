import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NameList } from './useNameList';
import { AppText } from '../../components/AppText';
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
  const title = `${TITLES[role]} ${index + 1}`;
  const which = `${role} ${index + 1}`;
  const joinLabel = list.wasInAList(index) ? 'Undo the split' : 'Keep the name whole';
  const part = (
    label: string,
    value: string,
    edited: (text: string) => Author,
    autoFocus = false
  ): ReactElement => (
    <View style={layout.fill}>
      <Field
        label={label}
        aria-label={`${title} ${label.toLowerCase()}`}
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
      <AppText kind="strong">{title}</AppText>
      <View style={[layout.row, styles.names]}>
        {isWhole ? (
          part('Name or organisation', name.literal, (literal) => ({ literal }))
        ) : (
          <>
            {part('Family name', name.family, (family) => ({ ...name, family }), isNew)}
            {part('Given name', name.given, (given) => ({ ...name, given }))}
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
            label={isWhole ? 'Split the name' : joinLabel}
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
