import { createElement, type ReactNode } from 'react';
import type { LucideIcon } from '../../ui/Icon';

interface IconData {
  readonly node: readonly (readonly [tag: string, attributes: object])[];
}

/**
 * Stands in for Lucide's icon factory in the web build, which works out every shape's attributes again at each
 * render. A screen has up to eighty icons.
 */
export default function createLucideIcon({ node }: IconData): LucideIcon {
  let shapes: ReactNode[] | undefined;
  return function Glyph({ size, color, fill }) {
    shapes ??= node.map(([tag, attributes]) => createElement(tag, attributes));
    return (
      <svg aria-hidden className="icon" viewBox="0 0 24 24" width={size} height={size} stroke={color} fill={fill}>
        {shapes}
      </svg>
    );
  };
}
