import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PictureProps } from './Picture.types';

export const Picture = ({ uri, fit, onLoad, onError }: PictureProps): ReactNode => (
  <Image source={{ uri }} resizeMethod="resize" fadeDuration={0} onLoad={onLoad} onError={onError} {...FITS[fit]} />
);

const FITS = {
  whole: { resizeMode: 'contain', style: StyleSheet.absoluteFill },
  // Decoded at a tenth of the size and stretched, so that it does not count as another full photo.
  backdrop: {
    resizeMode: 'cover',
    blurRadius: 3,
    style: {
      position: 'absolute',
      left: '45%',
      top: '45%',
      width: '10%',
      height: '10%',
      opacity: 0.45,
      transform: [{ scale: 10.5 }],
    },
  },
} as const;
