import { createContext } from 'react';

/** True inside the tab navigator, whose bar already covers the bottom safe area. */
export const TabBarPresenceContext = createContext(false);
