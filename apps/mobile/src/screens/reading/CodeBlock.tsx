import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textDirection } from './direction';
import { MarkedText } from './MarkedText';
import type { BodyProps } from './ProseBlock';
import { Sideways } from './Sideways';
import { AppText } from '../../components/AppText';
import { codeWraps, shownPart } from '../../domain/reading/layout';
import { widthOf } from '../../domain/reading/script';
import { usePalette } from '../../theme/palette';
import { faces, LETTER_WIDTH } from '../../theme/reading';

export function CodeBlock({ block, marked, size, current, text }: BodyProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const face = faces.code(size);
  const { start, end } = shownPart(block.text);
  const [currentAt = 0, currentEnd = 0] = current ?? [];
  const letterWidth = face.fontSize * fontScale * LETTER_WIDTH.code;
  const lineSoFar = block.text.slice(block.text.lastIndexOf('\n', currentAt) + 1, currentAt);
  const code = (
    <AppText {...text} style={[face, styles.code, textDirection('ltr')]} testID="text-part">
      <MarkedText marked={marked} start={start} end={end} fontSize={face.fontSize} />
    </AppText>
  );
  return (
    <View style={[styles.frame, { backgroundColor: usePalette().panel }]}>
      {codeWraps(block.text) ? (
        code
      ) : (
        <Sideways
          key={block.text}
          left={styles.code.padding + widthOf(lineSoFar) * letterWidth}
          length={widthOf(block.text.slice(currentAt, currentEnd)) * letterWidth}
        >
          {code}
        </Sideways>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 8, overflow: 'hidden' },
  code: { padding: 12 },
});
