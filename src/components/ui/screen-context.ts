import { createContext, type ReactNode } from 'react';

/** The controls beside the logo on every tab screen. Null outside the tabs. */
export const TabActionsContext = createContext<ReactNode>(null);

/** True for a screen shown beside its list, which needs neither a logo nor a back button. */
export const DetailPaneContext = createContext(false);

/** True in a detail pane that a narrow window hides. A modal is not hidden with its parent. */
export const HiddenPaneContext = createContext(false);
