import { createContext } from 'react';

/** Tells the board that someone is using it. A tablet's keyboard makes no touches that the app can see. */
export const ActivityContext = createContext<() => void>(() => {});

/** Whether the on-screen keyboard is up, for layouts that give it room. */
export const KeyboardContext = createContext(false);
