import type { ReactElement } from 'react';

import { useCurrentUser } from '@/store/authStore';

import { CodeCard } from './CodeCard';

/** The user's permanent code: a student's adds friends, and a mentor's links students. */
export function LinkCodeCard(): ReactElement | null {
  const { role, linkCode } = useCurrentUser();
  if (role === 'student') {
    return (
      <CodeCard
        label="Your friend code"
        code={linkCode}
        hint="Friends enter it to send you a request. It never opens your reports."
        shareMessage={`Add me as a friend on Kasoti. My code is ${linkCode}.`}
      />
    );
  }
  if (role === 'mentor') {
    return (
      <CodeCard
        label="Your mentor code"
        code={linkCode}
        hint="Students enter it under Profile, Mentors to share their reports with you."
        shareMessage={`Link me as your mentor on Kasoti: open Profile, Mentors and enter ${linkCode}.`}
      />
    );
  }
  return null;
}
