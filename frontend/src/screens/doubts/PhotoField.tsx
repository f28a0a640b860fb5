import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AttachmentStatus } from '@/components/rich-text-input/AttachmentStatus';
import { ZoomableImage } from '@/components/rich-text/ZoomableImage';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useImageAttachment } from '@/hooks/useImageAttachment';

type Image = Schemas['UploadedImage'];
type Props = { image?: Image; onChange: (image: Image | undefined) => void; error?: string };

export function PhotoField({ image, onChange, error }: Props): ReactElement {
  const attachment = useImageAttachment(onChange, 'post');
  return (
    <FieldFrame
      label="Photo (optional)"
      labelAction={image && { label: 'Remove', onPress: () => onChange(undefined) }}
      hint="Everyone on Kasoti can see your doubt. Leave out faces and phone numbers."
      error={image && error}
    >
      {image ? (
        <ZoomableImage
          url={image.url}
          width={image.width}
          height={image.height}
          description="Your photo"
        />
      ) : (
        <Button
          variant="outline"
          icon={ImagePlus}
          label="Add a photo"
          isDisabled={attachment.isBusy}
          onPress={attachment.attachImage}
        />
      )}
      <AttachmentStatus attachment={attachment} />
    </FieldFrame>
  );
}
