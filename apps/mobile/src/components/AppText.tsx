import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typeStyles } from '../theme/metrics';
import { type Colour, usePalette } from '../theme/palette';

type Props = TextProps & Readonly<{ kind?: keyof typeof typeStyles; colour?: Colour }>;

export function AppText({ kind = 'body', colour = 'ink', style, ...rest }: Props): ReactElement {
  return <Text style={[typeStyles[kind], { color: usePalette()[colour] }, style]} {...rest} />;
}
