import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import type { Author } from '../../domain/citation/fields';
import { joinName, splitName } from '../../domain/citation/names';
import { layout } from '../../theme/metrics';

type AuthorProps = Readonly<{
  author: Author;
  number: number;
  onChange: (author: Author) => void;
  onRemove: () => void;
}>;

function AuthorFields({ author, number, onChange, onRemove }: AuthorProps): ReactElement {
  const whole = 'literal' in author;
  const part = (label: string, value: string, edited: (text: string) => Author): ReactElement => (
    <View style={layout.fill}>
      <Field
        label={`Author ${number}${label}`}
        value={value}
        onChangeText={(text) => onChange(edited(text))}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </View>
  );
  return (
    <View testID="cite-author">
      <View style={[layout.row, styles.names]}>
        {whole ? (
          part('', author.literal, (literal) => ({ literal }))
        ) : (
          <>
            {part(' family name', author.family, (family) => ({ ...author, family }))}
            {part(' given name', author.given, (given) => ({ ...author, given }))}
          </>
        )}
        <Button label={`Remove author ${number}`} icon="close" iconOnly onPress={onRemove} />
      </View>
      <View style={layout.row}>
        <Button
          label={whole ? 'A person? Split the name' : 'An organisation? Keep it whole'}
          icon={whole ? 'account-outline' : 'domain'}
          onPress={() => onChange(whole ? splitName(author.literal) : joinName(author))}
          testID="author-switch"
        />
      </View>
    </View>
  );
}

type Props = Readonly<{
  authors: readonly Author[];
  error: string | undefined;
  onChange: (authors: readonly Author[]) => void;
}>;

/** A paper can have hundreds of authors, and no style prints more than about this many. */
const AUTHORS_AT_ONCE = 21;

export function AuthorsEditor({ authors, error, onChange }: Props): ReactElement {
  const [shown, setShown] = useState(AUTHORS_AT_ONCE);
  const hidden = authors.length - shown;

  function add(): void {
    setShown(Math.max(shown, authors.length + 1));
    onChange([...authors, { family: '', given: '' }]);
  }

  return (
    <View style={layout.tight}>
      {authors.slice(0, shown).map((author, index) => (
        <AuthorFields
          key={index}
          author={author}
          number={index + 1}
          onChange={(edited) => onChange(authors.map((other, i) => (i === index ? edited : other)))}
          onRemove={() => onChange(authors.filter((_, i) => i !== index))}
        />
      ))}
      {error !== undefined && <Notice tone="alarm" text={error} />}
      {hidden > 0 ? (
        <Button
          label={`Show more authors (${hidden})`}
          look="outline"
          onPress={() => setShown(shown * 2)}
        />
      ) : (
        <Button label="Add author" icon="plus" look="outline" onPress={add} testID="author-add" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ names: { alignItems: 'flex-end' } });
