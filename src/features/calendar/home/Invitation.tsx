import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../ui/Button';
import { themedStyles, type Theme } from '../../../ui/theme';

/** The height that an invitation takes from its tile. */
export const invitationHeight = ({ target, half }: Theme): number => target + half;

/** A first step, offered at the foot of an empty tile. It lies over the tile, as a button cannot hold another. */
export const Invitation = (props: ButtonProps): ReactNode => (
  <Button kind="primary" style={useStyles().foot} {...props} />
);

const useStyles = themedStyles(({ gap, half, pad }) => ({
  foot: { position: 'absolute', left: pad, right: pad, bottom: gap, paddingHorizontal: half },
}));
