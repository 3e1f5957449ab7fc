import { createContext } from 'react';

/** The platform's `Image` and `DatePicker` components. */
export const NativeViewsContext = createContext(null);
