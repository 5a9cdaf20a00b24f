import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { Panel } from '../../components/Panel';
import { Toggle } from '../../components/Toggle';
import type { Capture } from '../../domain/capture/capture';
import { estimatePackageBytes } from '../../domain/formats/packageLimits';
import { countOf, shortSize } from '../../support/display';
import { layout } from '../../theme/metrics';
import { isBlank } from '../../validation/annotations';

/** `name` is null while the "collected by" name is switched off. */
export type Choices = Readonly<{ notes: boolean; tags: boolean; name: string | null }>;

type Props = Readonly<{
  captures: readonly Capture[];
  choices: Choices;
  onChange: (choices: Choices) => void;
  locked: boolean;
  isComparison: boolean;
}>;

export function PackageChoices(props: Props): ReactElement {
  const { captures, choices, onChange, locked, isComparison } = props;
  const choose = (change: Partial<Choices>): void => onChange({ ...choices, ...change });
  const size = shortSize(estimatePackageBytes(captures));
  return (
    <View style={[layout.stack, styles.choices]}>
      <AppText kind="heading" role="heading" testID="package-summary">
        {countOf(captures.length, 'capture')}, about {size}
      </AppText>
      <View>
        <Toggle
          label="Include notes"
          detail="With saved quotations"
          value={choices.notes}
          onChange={(notes) => choose({ notes })}
          disabled={locked}
          testID="include-notes"
        />
        <Toggle
          label="Include tags"
          value={choices.tags}
          onChange={(tags) => choose({ tags })}
          disabled={locked}
          testID="include-tags"
        />
        <Toggle
          label="Say who collected it"
          value={choices.name !== null}
          onChange={(on) => choose({ name: on ? '' : null })}
          disabled={locked}
          testID="include-name"
        />
      </View>
      {choices.name !== null && (
        <Field
          label="Collected by"
          hint={isBlank(choices.name) ? 'Left empty, the package names no one.' : undefined}
          value={choices.name}
          onChangeText={(name) => choose({ name })}
          readOnly={locked}
          autoFocus
          autoCapitalize="words"
          testID="collected-by"
        />
      )}
      <Panel heading="What a package discloses">
        <AppText colour="muted">
          One ZIP file with a printable report. For each capture it always holds the page and its
          text, its addresses, times and hashes, the server&apos;s main headers, its verification
          history and its citation. It also shows this device&apos;s language and system version.
          {isComparison && ' The report also prints every change between the two captures.'}
        </AppText>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: 10 } });
