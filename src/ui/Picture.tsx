import type { ReactNode } from 'react';
import { Image, StyleSheet, type ImageStyle } from 'react-native';
import type { PictureProps } from './Picture.types';

/** Both systems decode a picture at the size of its view. A small view, stretched, keeps that small. */
function stretched(times: number, beyond = 1): ImageStyle {
  const [side, edge] = [`${100 / times}%`, `${50 - 50 / times}%`] as const;
  return {
    position: 'absolute',
    left: edge,
    top: edge,
    width: side,
    height: side,
    transform: [{ scale: times * beyond }],
  };
}

const FITS = {
  whole: { resizeMode: 'contain', style: StyleSheet.absoluteFill },
  rough: { resizeMode: 'contain', style: stretched(4) },
  backdrop: { resizeMode: 'cover', blurRadius: 3, style: { ...stretched(10, 1.05), opacity: 0.6 } },
} as const;

export const Picture = ({ uri, fit, onLoad, onError }: PictureProps): ReactNode => (
  <Image
    source={{ uri }}
    resizeMethod="resize"
    fadeDuration={0}
    onLoad={onLoad && (({ nativeEvent: { source } }) => onLoad(source.width / source.height))}
    onError={onError}
    {...FITS[fit]}
  />
);
