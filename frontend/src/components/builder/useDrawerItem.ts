import { useState } from 'react';

export interface DrawerItem<Item> {
  /** Stays set after closing, so that the drawer keeps its content while it slides out. */
  item: Item | undefined;
  isOpen: boolean;
  /** Changes at each opening. As a React key it resets the drawer's form. */
  openCount: number;
  openDrawer: (item: Item) => void;
  closeDrawer: () => void;
}

/** The state of a drawer that opens for one of several items. */
export function useDrawerItem<Item>(): DrawerItem<Item> {
  const [state, setState] = useState({
    item: undefined as Item | undefined,
    isOpen: false,
    openCount: 0,
  });
  return {
    ...state,
    openDrawer: (item) =>
      setState(({ openCount }) => ({ item, isOpen: true, openCount: openCount + 1 })),
    closeDrawer: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
