import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import type { FieldErrors } from './questionInput';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  fieldErrors: FieldErrors;
  canSaveDraft: boolean;
  onSaveDraft: () => void;
};

/** Lists what the server requires before it publishes the question. */
export function MissingFieldsDrawer({
  fieldErrors,
  canSaveDraft,
  onSaveDraft,
  ...drawerProps
}: Props): ReactElement {
  return (
    <Drawer
      {...drawerProps}
      title="Before you can publish"
      footer={
        <>
          <Button label="Keep editing" onPress={drawerProps.onClose} />
          {canSaveDraft && (
            <Button variant="outline" label="Save as a draft" onPress={onSaveDraft} />
          )}
        </>
      }
    >
      <RowGroup>
        {Object.entries(fieldErrors).map(([field, message = '']) => (
          <ListRow key={field} icon={CircleDashed} tone="warning" title={message} />
        ))}
      </RowGroup>
    </Drawer>
  );
}
