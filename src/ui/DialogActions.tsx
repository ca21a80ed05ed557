import type { ReactNode } from 'react';
import { words } from '../i18n/en/common';
import { Button } from './Button';
import type { LucideIcon } from './Icon';

interface DialogActionsProps {
  onCancel: () => void;
  /** The label of the button that goes ahead. */
  confirm: string;
  icon?: LucideIcon;
  onConfirm: () => void;
  /** Stands between the two: a button that clears the value, say. */
  children?: ReactNode;
}

/** Cancel and the main button, for the `actions` of a Dialog. */
export const DialogActions = ({ onCancel, confirm, icon, onConfirm, children }: DialogActionsProps): ReactNode => (
  <>
    <Button grow label={words.cancel} onPress={onCancel} />
    {children}
    <Button grow kind="primary" icon={icon} label={confirm} onPress={onConfirm} />
  </>
);
