import { useEffect, useRef, type ReactNode } from 'react';
import { announce } from './platformProps';
import { Text, type TextProps } from './Text';

/** Text that a screen reader says each time it changes. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  const said = useRef(props.children);
  useEffect(() => {
    if (said.current !== props.children) announce(props.children);
    said.current = props.children;
  }, [props.children]);
  return <Text aria-live="polite" {...props} />;
}
