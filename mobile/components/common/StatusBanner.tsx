import type { WorkspaceStatus } from '@ppc/core/access/workspaces';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from './Banner';

type Unapproved = Exclude<WorkspaceStatus, 'approved'>;

const BANNERS: Record<Unapproved, ComponentProps<typeof Banner>> = {
  draft: {
    tone: 'grey',
    icon: 'create-outline',
    title: 'Application not sent',
    message: 'Finish it on the Status tab to get started.',
  },
  pending_review: {
    tone: 'amber',
    icon: 'time-outline',
    title: 'Pending review',
    message: 'Look around. The rest unlocks once you are approved.',
  },
  info_requested: {
    tone: 'blue',
    icon: 'help-circle-outline',
    title: 'Information requested',
    message: 'Answer on the Status tab to continue the review.',
  },
  rejected: {
    tone: 'red',
    icon: 'close-circle-outline',
    title: 'Application rejected',
    message: 'The Status tab has the reason.',
  },
  suspended: {
    tone: 'red',
    icon: 'pause-circle-outline',
    title: 'Workspace suspended',
    message: 'No calls are routed, and changes are locked.',
  },
};

export function StatusBanner({ status }: { status: Unapproved }): ReactNode {
  return <Banner {...BANNERS[status]} />;
}
