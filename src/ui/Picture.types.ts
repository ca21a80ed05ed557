export interface PictureProps {
  uri: string;
  /** `rough` is `whole` at less cost in memory. `backdrop` fills its box, blurred and darkened. */
  fit: 'whole' | 'rough' | 'backdrop';
  /** Gives the upright picture's width over its height. */
  onLoad?: (shape: number) => void;
  onError?: () => void;
}
