import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { BIBLIOGRAPHY_FORMATS, type BibliographyFormat } from '../../domain/citation/bibliography';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ onExport: (format: BibliographyFormat) => void }>;

const FORMATS = Object.keys(BIBLIOGRAPHY_FORMATS) as BibliographyFormat[];

export function ManagerExports({ onExport }: Props): ReactElement {
  return (
    <View>
      <AppText kind="label" colour="muted">
        Export for a reference manager
      </AppText>
      <View style={layout.chips}>
        {FORMATS.map((format) => (
          <Chip
            key={format}
            label={BIBLIOGRAPHY_FORMATS[format].name}
            aria-label={`Export ${BIBLIOGRAPHY_FORMATS[format].name}`}
            onPress={() => onExport(format)}
            testID={`export-${format}`}
          />
        ))}
      </View>
    </View>
  );
}
