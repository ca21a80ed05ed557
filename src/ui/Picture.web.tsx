import type { ReactNode } from 'react';
import type { PictureProps } from './Picture.types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
const FITS = {
  whole: { ...FILL, objectFit: 'contain' },
  backdrop: { ...FILL, objectFit: 'cover', opacity: 0.45, filter: 'blur(12px)' },
} as const;

/** A plain element: react-native-web's Image keeps a cache of addresses, and draws each picture twice. */
export const Picture = ({ uri, fit, onLoad, onError }: PictureProps): ReactNode => (
  <img src={uri} alt="" decoding="async" draggable={false} onLoad={onLoad} onError={onError} style={FITS[fit]} />
);
