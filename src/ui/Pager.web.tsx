import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import type { PagerProps } from './Pager.types';

/** A drag starts after this many pixels sideways, and turns the page after that many. */
const SLOP = 12;
const TURN = 64;

const COLUMN: CSSProperties = { display: 'flex', flexDirection: 'column' };
const FRAME: CSSProperties = {
  flex: '1 1 0',
  minHeight: 0,
  position: 'relative',
  overflow: 'hidden',
  userSelect: 'none',
};
const PAGE: CSSProperties = { ...COLUMN, position: 'absolute', top: 0, width: '100%', height: '100%' };

/** A neighbour is drawn only while a finger is pulling it in. */
export function Pager({ page, onChange, renderPage }: PagerProps): ReactNode {
  const track = useRef<HTMLDivElement>(null);
  const start = useRef<{ x: number; y: number } | null>(null);
  const dragged = useRef(false);
  const [pulling, setPulling] = useState(0);

  function shift(pixels: number): void {
    if (track.current) track.current.style.transform = pixels ? `translateX(${pixels}px)` : '';
    setPulling(-Math.sign(pixels));
  }

  function onPointerMove(event: PointerEvent<HTMLDivElement>): void {
    if (!start.current) return;
    const across = event.clientX - start.current.x;
    if (!dragged.current && Math.abs(across) > Math.max(SLOP, Math.abs(event.clientY - start.current.y))) {
      dragged.current = true;
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    if (dragged.current) shift(across);
  }

  function release(event: PointerEvent): void {
    const across = event.type === 'pointerup' && start.current && dragged.current ? event.clientX - start.current.x : 0;
    start.current = null;
    shift(0);
    if (Math.abs(across) > TURN) onChange(page - Math.sign(across));
  }

  return (
    <div
      style={FRAME}
      onPointerDown={({ clientX, clientY }) => {
        start.current = { x: clientX, y: clientY };
        dragged.current = false;
      }}
      onPointerMove={onPointerMove}
      onPointerUp={release}
      onPointerCancel={release}
      onClickCapture={(event) => {
        if (dragged.current && event.detail > 0) event.stopPropagation();
      }}
      onDragStart={(event) => event.preventDefault()}
    >
      <div ref={track} style={PAGE}>
        <div style={PAGE}>{renderPage(page)}</div>
        {pulling !== 0 && (
          <div aria-hidden style={{ ...PAGE, left: `${pulling * 100}%` }}>
            {renderPage(page + pulling)}
          </div>
        )}
      </div>
    </div>
  );
}
