import { Platform, type TextStyle, type ViewProps } from 'react-native';

import type { Direction } from '../../domain/reading/script';

const isWeb = Platform.OS === 'web';

/** The props of a view whose children run in a direction. A browser takes it as an attribute. */
export const viewDirection = (direction: Direction): ViewProps & { dir?: Direction } =>
  isWeb ? { dir: direction } : { style: { direction } };

/** For text inside such a view. On a phone, "left" is the side on which its lines start. */
export const textDirection = (writingDirection: Direction): TextStyle =>
  isWeb ? { writingDirection } : { writingDirection, textAlign: 'left' };
