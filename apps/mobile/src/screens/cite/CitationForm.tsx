import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AuthorsEditor } from './AuthorsEditor';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field, verbatim } from '../../components/Field';
import type { Capture } from '../../domain/capture/capture';
import { wasRedirected } from '../../domain/capture/cautions';
import type { CitationFields } from '../../domain/citation/fields';
import { layout } from '../../theme/metrics';
import type { CitationErrors } from '../../validation/citationForm';

type Props = Readonly<{
  capture: Capture;
  fields: CitationFields;
  errors: CitationErrors;
  onChange: (fields: CitationFields) => void;
}>;

type TextKey = Exclude<keyof CitationFields, 'kind' | 'authors' | 'editors' | 'keepTitle'>;

const KINDS = [
  ['webpage', 'Web page'],
  ['article-journal', 'Journal article'],
] as const;

export function CitationForm({ capture, fields, errors, onChange }: Props): ReactElement {
  const edit = (change: Partial<CitationFields>): void => onChange({ ...fields, ...change });
  const isArticle = fields.kind === 'article-journal';
  const usesFinal = fields.url === capture.finalUrl;

  const field = (key: TextKey, props: ComponentProps<typeof Field>): ReactElement => (
    <Field
      value={fields[key]}
      onChangeText={(text) => edit({ [key]: text })}
      error={errors[key]}
      testID={`cite-${key}`}
      {...props}
    />
  );

  return (
    <View style={layout.stack}>
      <View style={layout.tight}>
        <AppText kind="heading" role="heading">
          Details
        </AppText>
        <AppText kind="detail" colour="muted">
          Check what the page says about itself. Edits save as you type, and change only the
          citation.
        </AppText>
        <View role="radiogroup" aria-label="Kind of source" style={layout.wrap}>
          {KINDS.map(([kind, label]) => (
            <Chip
              key={kind}
              label={label}
              selected={kind === fields.kind}
              onPress={() => edit({ kind })}
            />
          ))}
        </View>
      </View>
      {field('title', {
        label: 'Title',
        hint: 'APA shows the title as typed, and asks for sentence case.',
        multiline: true,
      })}
      <AuthorsEditor
        authors={fields.authors}
        error={errors.authors}
        onChange={(authors) => edit({ authors })}
      />
      {field('container', { label: isArticle ? 'Journal' : 'Site' })}
      {field('published', {
        label: 'Published',
        placeholder: 'YYYY-MM-DD, YYYY-MM or YYYY',
        ...verbatim,
      })}
      {isArticle && field('volume', { label: 'Volume' })}
      {isArticle && field('issue', { label: 'Issue' })}
      {isArticle && field('pages', { label: 'Pages' })}
      {field('doi', { label: 'DOI', inputMode: 'url', ...verbatim })}
      {field('url', { label: 'URL', inputMode: 'url', ...verbatim })}
      {wasRedirected(capture) && (
        <View style={layout.row}>
          <Button
            label={usesFinal ? 'Use the requested address' : 'Use the final address'}
            icon="swap-horizontal"
            onPress={() => edit({ url: usesFinal ? capture.requestedUrl : capture.finalUrl })}
          />
        </View>
      )}
    </View>
  );
}
