export interface PictureProps {
  uri: string;
  /** `backdrop` fills its box, blurred and darkened. */
  fit: 'whole' | 'backdrop';
  onLoad?: () => void;
  onError?: () => void;
}
