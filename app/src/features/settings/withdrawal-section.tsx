import { MANAGE_GRANTS_URL, MANAGE_TOKENS_URL } from '@cloud-kv/core';
import { Section } from '../../ui';
import { DashboardLink } from '../sign-in';

export function WithdrawalSection() {
  return (
    <Section
      title="Withdraw access"
      footer="You can withdraw this app's access at Cloudflare at any time, even without this device."
    >
      <DashboardLink title="Manage API tokens" url={MANAGE_TOKENS_URL} />
      <DashboardLink title="Manage authorized apps" url={MANAGE_GRANTS_URL} />
    </Section>
  );
}
