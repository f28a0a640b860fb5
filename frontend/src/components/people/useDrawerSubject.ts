import { useState } from 'react';

type DrawerSubject<Subject> = {
  /** Kept after a close, so that the drawer's text stays while it slides away. */
  subject: Subject | undefined;
  isOpen: boolean;
  open: (subject: Subject) => void;
  close: () => void;
};

/** The state of one drawer that serves every row of a list. */
export function useDrawerSubject<Subject>(): DrawerSubject<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    isOpen,
    open: (newSubject) => {
      setSubject(newSubject);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
