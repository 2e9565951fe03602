import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import brandMark from '../../assets/favicon.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image source={brandMark} accessibilityLabel="Saltbush" style={{ width: size, height: size }} />;
}
