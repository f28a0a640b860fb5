import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { DrawerItem } from '@/components/builder/useDrawerItem';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Drawer } from '@/components/ui/Drawer';
import { formatCount } from '@/lib/format';
import { zodResolver } from '@/lib/zodResolver';

import { saveSection } from './sectionEdits';
import { SectionFields } from './SectionFields';
import { applyFormOutput, sectionFormSchema, toFormValues } from './sectionForm';
import type { SectionDraft } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

type Props = BuilderProps & { section: SectionDraft; isOpen: boolean; onClose: () => void };

/** Edits the drawer's section, or adds it when the draft does not have it. */
export function SectionDrawer({
  builder,
  drawer,
}: BuilderProps & { drawer: DrawerItem<SectionDraft> }): ReactElement | null {
  const { item, isOpen, openCount, closeDrawer } = drawer;
  if (!item) return null;
  return (
    <SectionForm
      key={openCount}
      builder={builder}
      section={item}
      isOpen={isOpen}
      onClose={closeDrawer}
    />
  );
}

function SectionForm({ builder, section, isOpen, onClose }: Props): ReactElement {
  const { sections } = builder.values;
  const [isNew] = useState(sections.every(({ key }) => key !== section.key));
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const questionCount = section.questionIds.length;
  const form = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: toFormValues(section),
  });

  const submitSection = form.handleSubmit((output) => {
    if (output.plannedCount < questionCount) {
      form.setError('plannedCount', { message: `It has ${questionCount}. Remove some first.` });
      return;
    }
    builder.updateValues({ sections: saveSection(sections, applyFormOutput(section, output)) });
    onClose();
  });

  function removeSection(): void {
    builder.updateValues({ sections: sections.filter(({ key }) => key !== section.key) });
    setIsRemovalOpen(false);
  }

  function requestRemoval(): void {
    onClose();
    if (questionCount > 0) setIsRemovalOpen(true);
    else removeSection();
  }

  return (
    <>
      <Drawer
        title={isNew ? 'New section' : 'Edit section'}
        headerAction={isNew ? undefined : { label: 'Remove', onPress: requestRemoval }}
        isOpen={isOpen}
        onClose={onClose}
        footer={<Button label={isNew ? 'Add section' : 'Done'} onPress={() => submitSection()} />}
      >
        <SectionFields builder={builder} form={form} hasQuestions={questionCount > 0} />
      </Drawer>
      <ConfirmDrawer
        title="Remove this section?"
        message={`This takes ${formatCount(questionCount, 'question')} out of the test, but not out of the bank.`}
        confirmLabel="Remove section"
        isDestructive
        isOpen={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
        onConfirm={removeSection}
      />
    </>
  );
}
