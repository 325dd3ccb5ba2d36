import { createContext, type ReactNode } from 'react';

/** What a sheet shows above itself, since its native modal covers everything else in the app. */
export const SheetOverlayContext = createContext<ReactNode>(null);
