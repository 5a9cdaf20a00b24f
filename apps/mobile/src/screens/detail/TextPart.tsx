import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';

const SHORT_LINE = 40;

/** Each long line is a paragraph. A run of short lines, such as a menu, stays together as one. */
function paragraphsOf(part: string): string[] {
  const paragraphs: string[] = [];
  let inRun = false;
  for (const line of part.replace(/\n$/, '').split('\n')) {
    const short = line.length <= SHORT_LINE;
    paragraphs.push(short && inRun ? `${paragraphs.pop()}\n${line}` : line);
    inRun = short;
  }
  return paragraphs;
}

export function TextPart({ part, size }: Readonly<{ part: string; size: number }>): ReactElement {
  const gap = size * 0.7;
  return (
    <View style={{ gap, paddingBottom: part.endsWith('\n') ? gap : 0 }} testID="text-part">
      {paragraphsOf(part).map((paragraph, index) => (
        <AppText key={index} selectable style={{ fontSize: size, lineHeight: size * 1.5 }}>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
