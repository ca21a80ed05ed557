import { useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLayerFocus } from './focus';

interface ModalViewProps extends ViewProps {
  label: string;
  /** Set when a field inside has `autoFocus`, so that the keyboard stays up. */
  hasField?: boolean;
}

/** The panel inside a Layer. It holds the focus for as long as it shows. */
export function ModalView({ label, hasField, role = 'dialog', ...rest }: ModalViewProps): ReactNode {
  const panel = useRef<View>(null);
  useLayerFocus(panel, hasField);
  return <View ref={panel} role={role} aria-modal aria-label={label} tabIndex={-1} {...rest} />;
}
