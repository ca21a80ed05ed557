import { createContext, useContext } from 'react';
import type { CivilDate } from '../domain/dates';
import type { ListName } from '../domain/records/lists';
import type { Loadable } from './loadable';

type NoParams = Record<never, never>;

/** The places on the rail. */
export interface Tabs {
  Calendar: { view?: 'today' | 'week' | 'month'; date?: CivilDate };
  Upcoming: NoParams;
  Lists: { list?: ListName };
  Chores: NoParams;
  Dinners: NoParams;
  Timer: NoParams;
  Notes: NoParams;
  Settings: NoParams;
}

/** Pages open over a tab, or over Home, and return to it. */
export interface Pages {
  /** With no `id` it adds an event. `occurrence` is the day, in the series, of the one that was tapped. */
  EventEditor: { id?: string; occurrence?: CivilDate; date?: CivilDate; kind?: 'event' | 'birthday' };
  People: NoParams;
  Import: NoParams;
  Calendars: NoParams;
  ShortcutEditor: NoParams;
  Aisles: NoParams;
  Purchases: NoParams;
  ChoreSetup: NoParams;
  ChoreEditor: { id?: string };
  Dishes: NoParams;
  DishEditor: { id?: string; name?: string };
  NoteEditor: { id?: string };
  Photos: NoParams;
  DoorTest: NoParams;
  RecentlyDeleted: NoParams;
  ChildLock: NoParams;
  SelfTest: NoParams;
  About: NoParams;
}

export type Routes = Tabs & Pages;
export type RouteName = keyof Routes;

export interface ScreenProps<R extends RouteName> {
  params: Routes[R];
}

/** What a feature's `index.ts` offers the navigator. */
export type Screens<Names extends RouteName> = { readonly [R in Names]: Loadable<ScreenProps<R>> };
export interface Go {
  to<R extends RouteName>(route: R, params?: Routes[R]): void;
  /** Asks first if a form is unsaved, as do `home` and going to a tab. */
  back(): void;
  /** Goes back without asking: for a form that has just been saved or deleted. */
  done(): void;
  home(): void;
}

export const GoContext = createContext<Go | null>(null);

export function useGo(): Go {
  const go = useContext(GoContext);
  if (!go) throw new Error('No navigation above this component');
  return go;
}
