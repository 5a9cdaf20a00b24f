import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { type Colour, usePalette } from '../theme/palette';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = Readonly<{ name: GlyphName; size?: number; colour?: Colour }>;

/** A decorative icon. The control that holds it carries the name. */
export function Glyph({ name, size = 20, colour = 'ink' }: Props): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />
  );
}
