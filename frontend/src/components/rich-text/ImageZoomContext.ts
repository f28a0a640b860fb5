import { createContext } from 'react';

/** False inside a control such as an option, where a tap on an image must press that control. */
export const ImageZoomContext = createContext(true);
