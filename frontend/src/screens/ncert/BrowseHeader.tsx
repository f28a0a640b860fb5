import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { NcertLocation } from '@/api/ncert';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/store/authStore';

type Props = { title: string; location: Partial<NcertLocation> };

export function openNewSolution(location: Partial<NcertLocation>): void {
  router.push({ pathname: '/editor/ncert/new', params: location });
}

/** An editor gets a button that adds a solution at `location`; a student, the saved solutions. */
export function BrowseHeader({ title, location }: Props): ReactElement {
  const isEditor = useCurrentUser().role === 'editor';
  const trailing = isEditor ? (
    <IconButton
      variant="primary"
      icon={Plus}
      label="New solution"
      onPress={() => openNewSolution(location)}
    />
  ) : (
    <IconButton
      icon={CloudDownload}
      label="Saved on this phone"
      onPress={() => router.push('/ncert/saved')}
    />
  );
  return <ScreenHeader title={title} trailing={trailing} />;
}
