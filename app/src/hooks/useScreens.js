import { createContext, useContext } from 'react';

/** The declared routes that the person may open. */
export const ScreensContext = createContext([]);

export const useScreens = () => useContext(ScreensContext);

/** Whether a screen exists for this person, so that no button leads nowhere. */
export const useHasScreen = (name) => useScreens().some((screen) => screen.name === name);
