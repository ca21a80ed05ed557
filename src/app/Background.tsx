import { useEffect, type ReactNode } from 'react';
import type { Board } from '../board/board';
import { useBoard } from '../board/context';
import { startEffects } from '../board/effects';
import { ReminderOverlay, TodayGlance } from '../features/calendar';
import { DinnerGlance } from '../features/dinners';
import { SafetyOverlay } from '../features/safety';
import { SlideShowOverlay } from '../features/slideshow';
import { AlarmOverlay, TimersGlance } from '../features/timers';
import { useBackButton } from './backButton';
import { Contained } from './Contained';
import { NoticeBar, QuestionDialog } from './Messages';
import { NeverIdle } from './NeverIdle';
import { usePlatformDuties } from './platformDuties';

/** What the slide show says beside its clock. */
const glance = (large: boolean): ReactNode => (
  <>
    <TimersGlance large={large} />
    <TodayGlance large={large} />
    <DinnerGlance large={large} />
  </>
);

/** The effects start once, however often the screens are rebuilt after a crash. */
const running = new WeakSet<Board>();

/** Everything that Home does not need for its first frame: effects, overlays and messages. */
export function Background(): ReactNode {
  const board = useBoard();
  useEffect(() => {
    if (!running.has(board)) startEffects(board);
    running.add(board);
  }, [board]);
  useBackButton();
  usePlatformDuties(board);
  return (
    <>
      <Contained instead={<NeverIdle />}>
        <SlideShowOverlay glance={glance} />
      </Contained>
      <Contained>
        <ReminderOverlay />
      </Contained>
      <Contained>
        <SafetyOverlay />
      </Contained>
      <Contained>
        <AlarmOverlay />
      </Contained>
      <QuestionDialog />
      <NoticeBar />
    </>
  );
}
