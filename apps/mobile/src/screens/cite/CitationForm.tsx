import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AddressSwitch } from './AddressSwitch';
import type { NameRole } from './NameFields';
import { NamesEditor } from './NamesEditor';
import type { CitationDraft } from './useCitationDraft';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Field, verbatim } from '../../components/Field';
import { Toggle } from '../../components/Toggle';
import type { Capture } from '../../domain/capture/capture';
import { wasRedirected } from '../../domain/capture/cautions';
import { CITATION_KINDS, type CitationKind, kindHas } from '../../domain/citation/fields';
import { layout } from '../../theme/metrics';
import type { TextField } from '../../validation/citationForm';

type Props = Readonly<{ capture: Capture; draft: CitationDraft }>;

const KIND_WORDS: Readonly<Record<CitationKind, readonly [kind: string, container: string]>> = {
  webpage: ['Web page', 'Site'],
  'article-journal': ['Journal article', 'Journal'],
  'paper-conference': ['Conference paper', 'Proceedings'],
  chapter: ['Book chapter', 'Book'],
  'entry-encyclopedia': ['Wiki page', 'Wiki'],
};

export function CitationForm({ capture, draft }: Props): ReactElement {
  const { typed, errors, edit, settle } = draft;
  const { kind } = typed;

  const field = (key: TextField, props: ComponentProps<typeof Field>): ReactElement => (
    <Field
      value={typed[key] ?? ''}
      onChangeText={(text) => edit({ [key]: text })}
      onBlur={settle}
      error={errors[key]}
      testID={`cite-${key}`}
      {...props}
    />
  );
  const names = (role: NameRole): ReactElement => (
    <NamesEditor
      role={role}
      names={typed[`${role}s`] ?? []}
      error={errors[`${role}s`]}
      onChange={(list) => edit({ [`${role}s`]: list })}
      onBlur={settle}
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
        <View role="radiogroup" aria-label="Kind of source" style={layout.chips}>
          {CITATION_KINDS.map((choice) => (
            <Chip
              key={choice}
              label={KIND_WORDS[choice][0]}
              selected={choice === kind}
              onPress={() => edit({ kind: choice })}
            />
          ))}
        </View>
      </View>
      {field('title', {
        label: 'Title',
        hint: 'APA shows the title as typed, and asks for sentence case.',
        multiline: true,
      })}
      <Toggle
        label="Keep the title as typed"
        detail="MLA and Chicago will not change its capitals."
        value={typed.keepTitle ?? false}
        onChange={(keepTitle) => edit({ keepTitle })}
        testID="cite-keep-title"
      />
      {names('author')}
      {field('container', { label: KIND_WORDS[kind][1] })}
      {kindHas(kind, 'editors') && names('editor')}
      {kindHas(kind, 'publisher') && field('publisher', { label: 'Publisher' })}
      {field('published', {
        label: kind === 'entry-encyclopedia' ? 'Date of this revision' : 'Published',
        placeholder: '2020-09-01, May 2020 or Spring 2020',
        ...verbatim,
      })}
      {kindHas(kind, 'volume') && field('volume', { label: 'Volume' })}
      {kindHas(kind, 'issue') && field('issue', { label: 'Issue' })}
      {kindHas(kind, 'pages') && field('pages', { label: 'Pages' })}
      {field('doi', { label: 'DOI', inputMode: 'url', ...verbatim })}
      {field('url', { label: 'Address', inputMode: 'url', ...verbatim })}
      {wasRedirected(capture) && (
        <AddressSwitch
          capture={capture}
          url={typed.url}
          onChange={(url) => draft.set({ ...typed, url })}
        />
      )}
    </View>
  );
}
