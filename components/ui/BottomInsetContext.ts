import { createContext } from 'react';

/** The height of the home indicator over a Screen's content; 0 when a footer lies in between. */
export const BottomInsetContext = createContext(0);
