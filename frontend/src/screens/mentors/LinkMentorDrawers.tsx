import type { ReactElement } from 'react';

import { linkMentor, lookUpMentor } from '@/api/mentors';
import { CodeForm } from '@/components/people/CodeForm';
import { ConfirmActionDrawer } from '@/components/people/ConfirmActionDrawer';
import { useDrawerSubject } from '@/components/people/useDrawerSubject';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';

import { MentorAccessList } from './MentorAccessList';

type Props = { isOpen: boolean; onClose: () => void };

/** Asks for a mentor's code, and then for a confirmation of the mentor's name. */
export function LinkMentorDrawers({ isOpen, onClose }: Props): ReactElement {
  const confirmation = useDrawerSubject<{ code: string; displayName: string }>();
  const mentor = confirmation.subject;

  async function showMentor(code: string): Promise<void> {
    const { displayName } = await lookUpMentor(code);
    onClose();
    confirmation.open({ code, displayName });
  }

  return (
    <>
      <Drawer isOpen={isOpen} onClose={onClose} title="Enter a mentor’s code">
        <Text color="textSecondary">
          Your mentor finds it in their Profile. You will see their name before anything is shared.
        </Text>
        <CodeForm
          label="Mentor’s code"
          submitLabel="Next"
          unknownCodeWording="No mentor has this code. Check it with your mentor."
          onSubmit={showMentor}
        />
      </Drawer>
      {mentor && (
        <ConfirmActionDrawer
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
          title={`Link ${mentor.displayName}?`}
          message="Link only a teacher or parent you know. You can unlink at any time."
          confirmLabel="Link mentor"
          successMessage={`${mentor.displayName} is now your mentor`}
          action={() => linkMentor(mentor.code)}
        >
          <MentorAccessList />
        </ConfirmActionDrawer>
      )}
    </>
  );
}
