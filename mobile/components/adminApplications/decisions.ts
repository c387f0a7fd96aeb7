export const DECISIONS = {
  pending: { label: 'Waiting', tone: 'amber' },
  info_requested: { label: 'Info requested', tone: 'blue' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
} as const;
