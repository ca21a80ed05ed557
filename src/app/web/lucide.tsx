import { createElement, type ReactNode } from 'react';
import type { LucideIcon } from '../../ui/Icon';

interface IconData {
  readonly node: readonly (readonly [tag: string, attributes: { d?: string }])[];
}

/** The paths become one. Each is first sent back to the origin, since it may open with a relative move. */
function shapesOf({ node }: IconData): ReactNode[] {
  const d = node.map(([, shape]) => (shape.d ? `M0 0${shape.d}` : '')).join('');
  const others = node.filter(([, shape]) => !shape.d).map(([tag, shape]) => createElement(tag, shape));
  return [...others, d && <path key="paths" d={d} />];
}

/**
 * Stands in for Lucide's icon factory in the web build, which works out every shape's attributes again at each
 * render. A screen has up to eighty icons.
 */
export default function createLucideIcon(data: IconData): LucideIcon {
  let shapes: ReactNode[] | undefined;
  return function Glyph({ size, color, fill }) {
    shapes ??= shapesOf(data);
    return (
      <svg aria-hidden className="icon" viewBox="0 0 24 24" width={size} height={size} stroke={color} fill={fill}>
        {shapes}
      </svg>
    );
  };
}
