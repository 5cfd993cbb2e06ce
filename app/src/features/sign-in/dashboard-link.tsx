import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Icon, Row } from '../../ui';

type Props = { title: string; subtitle?: string; url: string };

/** A row that opens a page of Cloudflare's dashboard in the user's browser. */
export function DashboardLink({ url, ...words }: Props) {
  return (
    <Row
      {...words}
      trailing={<Icon icon={ExternalLink} color="accent" size={18} />}
      onPress={() => void Linking.openURL(url)}
    />
  );
}
