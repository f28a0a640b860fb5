import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { openLink } from '@/lib/openLink';
import { getServices } from '@/services';

export function SupportRows(): ReactElement | null {
  const { contactUrl, privacyUrl } = getServices().supportLinks;
  if (!contactUrl && !privacyUrl) return null;

  const trailing = <Icon icon={ExternalLink} size={18} color="textMuted" />;
  return (
    <RowGroup title="Help">
      {contactUrl ? (
        <ListRow
          icon={LifeBuoy}
          title="Contact us"
          trailing={trailing}
          onPress={() => openLink(contactUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <ListRow
          icon={ShieldCheck}
          title="Privacy policy"
          trailing={trailing}
          onPress={() => openLink(privacyUrl)}
        />
      ) : null}
    </RowGroup>
  );
}
