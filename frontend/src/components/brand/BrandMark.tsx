import type { ReactNode } from 'react';
import { Image } from 'react-native';

import markImage from '../../../assets/mark.png';

/** Aboio's mark, a yellow ear tag with a steer's head. It needs the green header color behind it. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={markImage} style={{ width: size, height: size }} />;
}
