import type { ReactNode } from 'react';
import type { PictureProps } from './Picture.types';

const FILL = { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' } as const;
const WHOLE = { ...FILL, objectFit: 'contain' } as const;
// Enlarged, because a blur fades out at its edges.
const BACKDROP = { ...FILL, objectFit: 'cover', opacity: 0.6, filter: 'blur(14px)', transform: 'scale(1.3)' } as const;

/** A plain element: react-native-web's Image keeps a cache of addresses, and draws each picture twice. */
export const Picture = ({ uri, fit, onLoad, onError }: PictureProps): ReactNode => (
  <img
    src={uri}
    alt=""
    decoding="async"
    draggable={false}
    onLoad={onLoad && (({ currentTarget: image }) => onLoad(image.naturalWidth / image.naturalHeight))}
    onError={onError}
    style={fit === 'backdrop' ? BACKDROP : WHOLE}
  />
);
